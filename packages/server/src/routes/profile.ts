// /profile: the signed-in account's dates, entitlement and settings.
import { profileUpdateSchema } from '@noonward/shared';
import { Router } from 'express';
import { createSessionGuard, getCaller } from '../middleware/authentication';
import { parseInput } from '../middleware/parseInput';
import type { Services } from '../services';

export function buildProfileRouter({ profiles, sessions }: Services): Router {
  return Router()
    .use(createSessionGuard(sessions))
    .get('/', (_request, response) => {
      response.json(getCaller(response));
    })
    .put('/', async (request, response) => {
      const { uid } = getCaller(response);
      const { settings } = parseInput(profileUpdateSchema, request.body);
      response.json(await profiles.updateSettings(uid, settings));
    });
}
