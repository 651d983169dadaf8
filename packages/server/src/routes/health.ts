// GET and HEAD /health: the probe for load balancers and the app's reachability check.
import { Router } from 'express';
import type { Services } from '../services';

export function buildHealthRouter({ checkHealth }: Services): Router {
  return Router().get('/', async (_request, response) => {
    await checkHealth();
    response.sendStatus(204);
  });
}
