// /wearables: the wearables linked to the signed-in account.
import {
  serialSchema,
  wearableRegistrationSchema,
  wearableUpdateSchema,
} from '@noonward/shared';
import { Router } from 'express';
import { createSessionGuard, getCaller } from '../middleware/authentication';
import { parseInput } from '../middleware/parseInput';
import type { Services } from '../services';

export function buildWearablesRouter({
  sessions,
  wearables,
}: Services): Router {
  return Router()
    .use(createSessionGuard(sessions))
    .get('/', async (_request, response) => {
      response.json(await wearables.listWearables(getCaller(response).uid));
    })
    .post('/', async (request, response) => {
      const { uid } = getCaller(response);
      const body = parseInput(wearableRegistrationSchema, request.body);
      response.status(201).json(await wearables.registerWearable(uid, body));
    })
    .put('/:serial', async (request, response) => {
      const { uid } = getCaller(response);
      const serial = parseInput(serialSchema, request.params.serial);
      const update = parseInput(wearableUpdateSchema, request.body);
      response.json(await wearables.updateWearable(uid, serial, update));
    })
    .delete('/:serial', async (request, response) => {
      const serial = parseInput(serialSchema, request.params.serial);
      await wearables.unlinkWearable(getCaller(response).uid, serial);
      response.sendStatus(204);
    });
}
