// /places: the signed-in account's saved places.
import {
  recordIdSchema,
  savedPlaceCreationSchema,
  savedPlaceUpdateSchema,
} from '@noonward/shared';
import { Router } from 'express';
import { createSessionGuard, getCaller } from '../middleware/authentication';
import { parseInput } from '../middleware/parseInput';
import type { Services } from '../services';

export function buildPlacesRouter({ savedPlaces, sessions }: Services): Router {
  return Router()
    .use(createSessionGuard(sessions))
    .get('/', async (_request, response) => {
      response.json(await savedPlaces.listPlaces(getCaller(response).uid));
    })
    .post('/', async (request, response) => {
      const { uid } = getCaller(response);
      const creation = parseInput(savedPlaceCreationSchema, request.body);
      response.status(201).json(await savedPlaces.createPlace(uid, creation));
    })
    .put('/:id', async (request, response) => {
      const { uid } = getCaller(response);
      const id = parseInput(recordIdSchema, request.params.id);
      const { label } = parseInput(savedPlaceUpdateSchema, request.body);
      response.json(await savedPlaces.renamePlace(uid, id, label));
    })
    .delete('/:id', async (request, response) => {
      const id = parseInput(recordIdSchema, request.params.id);
      await savedPlaces.deletePlace(getCaller(response).uid, id);
      response.sendStatus(204);
    });
}
