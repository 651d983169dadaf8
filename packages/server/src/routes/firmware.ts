// /firmware: the latest release's details, and each release's image.
import { textSchema } from '@noonward/shared';
import { Router } from 'express';
import { parseInput } from '../middleware/parseInput';
import type { Services } from '../services';

export function buildFirmwareRouter({ firmware }: Services): Router {
  return Router()
    .get('/latest', async (_request, response) => {
      response.json(await firmware.getLatestRelease());
    })
    .get('/:version', async (request, response) => {
      const version = parseInput(textSchema, request.params.version);
      response.send(await firmware.getImage(version));
    });
}
