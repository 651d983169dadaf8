// The /wearables routes of the account that `token` belongs to.
import {
  wearableSchema,
  type Wearable,
  type WearableRegistration,
  type WearableUpdate,
} from '@noonward/shared';
import { noContentSchema, type ApiClient } from './apiClient';

export interface WearablesService {
  registerWearable: (registration: WearableRegistration) => Promise<Wearable>;
  updateWearable: (serial: string, update: WearableUpdate) => Promise<Wearable>;
  unlinkWearable: (serial: string) => Promise<void>;
}

export function createWearablesService(
  { callApi }: ApiClient,
  token: string
): WearablesService {
  return {
    registerWearable: body =>
      callApi(
        { method: 'POST', path: '/wearables', body, token },
        wearableSchema
      ),
    updateWearable: (serial, body) =>
      callApi(
        { method: 'PUT', path: `/wearables/${serial}`, body, token },
        wearableSchema
      ),
    unlinkWearable: serial =>
      callApi(
        { method: 'DELETE', path: `/wearables/${serial}`, token },
        noContentSchema
      ),
  };
}
