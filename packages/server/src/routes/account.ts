// DELETE /account: removes the signed-in account and everything that it stored.
import { Router } from 'express';
import { createSessionGuard, getCaller } from '../middleware/authentication';
import type { Services } from '../services';

export function buildAccountRouter({ profiles, sessions }: Services): Router {
  return Router()
    .use(createSessionGuard(sessions))
    .delete('/', async (_request, response) => {
      await profiles.deleteAccount(getCaller(response));
      response.sendStatus(204);
    });
}
