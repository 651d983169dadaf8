// The backend's records of an account's wearables.
import {
  wearableSchema,
  type Wearable,
  type WearableRegistration,
  type WearableUpdate,
} from '@noonward/shared';
import { noContentSchema, type ApiClient } from './apiClient';

export interface WearablesService {
  registerWearable: (
    token: string,
    registration: WearableRegistration
  ) => Promise<Wearable>;
  updateWearable: (
    token: string,
    serial: string,
    update: WearableUpdate
  ) => Promise<Wearable>;
  unlinkWearable: (token: string, serial: string) => Promise<unknown>;
}

export function createWearablesService({
  callApi,
}: ApiClient): WearablesService {
  return {
    registerWearable: (token, body) =>
      callApi(
        { method: 'POST', path: '/wearables', body, token },
        wearableSchema
      ),
    updateWearable: (token, serial, body) =>
      callApi(
        { method: 'PUT', path: `/wearables/${serial}`, body, token },
        wearableSchema
      ),
    unlinkWearable: (token, serial) =>
      callApi(
        { method: 'DELETE', path: `/wearables/${serial}`, token },
        noContentSchema
      ),
  };
}
