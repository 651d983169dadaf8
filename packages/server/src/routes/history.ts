// /history: the signed-in account's past destinations.
import {
  historyCreationSchema,
  historyDeletionSchema,
  historyUpdateSchema,
  recordIdSchema,
} from '@noonward/shared';
import { Router } from 'express';
import { createSessionGuard, getCaller } from '../middleware/authentication';
import { parseInput } from '../middleware/parseInput';
import type { Services } from '../services';

export function buildHistoryRouter({ history, sessions }: Services): Router {
  return Router()
    .use(createSessionGuard(sessions))
    .get('/', async (_request, response) => {
      response.json(await history.listEntries(getCaller(response).uid));
    })
    .post('/', async (request, response) => {
      const { uid } = getCaller(response);
      const visit = parseInput(historyCreationSchema, request.body);
      response.status(201).json(await history.recordVisit(uid, visit));
    })
    .delete('/', async (request, response) => {
      const { before } = parseInput(historyDeletionSchema, request.query);
      await history.clearEntries(getCaller(response).uid, before);
      response.sendStatus(204);
    })
    .put('/:id', async (request, response) => {
      const { uid } = getCaller(response);
      const id = parseInput(recordIdSchema, request.params.id);
      const update = parseInput(historyUpdateSchema, request.body);
      response.json(await history.updateEntry(uid, id, update));
    })
    .delete('/:id', async (request, response) => {
      const id = parseInput(recordIdSchema, request.params.id);
      const { before } = parseInput(historyDeletionSchema, request.query);
      await history.deleteEntry(getCaller(response).uid, id, before);
      response.sendStatus(204);
    });
}
