// /auth: sign up, sign in, sign out and password reset.
import {
  credentialsSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
} from '@noonward/shared';
import { Router } from 'express';
import {
  createSessionGuard,
  getBearerToken,
} from '../middleware/authentication';
import { parseInput } from '../middleware/parseInput';
import { getClientAddress } from '../middleware/requestLimit';
import type { Services } from '../services';

export function buildAuthRouter({
  credentials,
  passwordReset,
  sessions,
}: Services): Router {
  return Router()
    .post('/signup', async (request, response) => {
      const body = parseInput(credentialsSchema, request.body);
      response.status(201).json(await credentials.signUp(body));
    })
    .post('/signin', async (request, response) => {
      const body = parseInput(signInSchema, request.body);
      response.json(await credentials.signIn(body, getClientAddress(request)));
    })
    .post(
      '/signout',
      createSessionGuard(sessions),
      async (request, response) => {
        await sessions.revokeToken(getBearerToken(request));
        response.sendStatus(204);
      }
    )
    .post('/reset', async (request, response) => {
      const { email } = parseInput(resetRequestSchema, request.body);
      await passwordReset.requestReset(email, getClientAddress(request));
      response.sendStatus(204);
    })
    .post('/reset/confirm', async (request, response) => {
      const body = parseInput(resetConfirmationSchema, request.body);
      await passwordReset.confirmReset(body, getClientAddress(request));
      response.sendStatus(204);
    });
}
