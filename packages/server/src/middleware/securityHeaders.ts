// The headers that protect an API's replies. Helmet's others are for web pages.
import type { RequestHandler } from 'express';
import {
  contentSecurityPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet';

export function createSecurityHeaders(): RequestHandler[] {
  return [
    contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    }),
    strictTransportSecurity(),
    xContentTypeOptions(),
    // A phone's HTTP cache would keep an account's places after sign-out.
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
  ];
}
