// The /places routes of the account that `token` belongs to.
import {
  savedPlaceSchema,
  type SavedPlace,
  type SavedPlaceCreation,
} from '@noonward/shared';
import { noContentSchema, type ApiClient } from './apiClient';

interface PlacesService {
  fetchPlaces: () => Promise<SavedPlace[]>;
  createPlace: (creation: SavedPlaceCreation) => Promise<SavedPlace>;
  renamePlace: (id: string, label: string) => Promise<SavedPlace>;
  deletePlace: (id: string) => Promise<void>;
}

export function createPlacesService(
  { callApi }: ApiClient,
  token: string
): PlacesService {
  return {
    fetchPlaces: () =>
      callApi(
        { method: 'GET', path: '/places', token },
        savedPlaceSchema.array()
      ),
    createPlace: ({ id, label, place }) =>
      callApi(
        { method: 'POST', path: '/places', body: { id, label, place }, token },
        savedPlaceSchema
      ),
    renamePlace: (id, label) =>
      callApi(
        { method: 'PUT', path: `/places/${id}`, body: { label }, token },
        savedPlaceSchema
      ),
    deletePlace: id =>
      callApi(
        { method: 'DELETE', path: `/places/${id}`, token },
        noContentSchema
      ),
  };
}
