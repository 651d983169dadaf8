// The wearable firmware that the backend offers. No call needs an account.
import { firmwareReleaseSchema, type FirmwareRelease } from '@noonward/shared';
import { z } from 'zod';
import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';

interface FirmwareService {
  /** Resolves null when no firmware has been published. */
  fetchLatestRelease: () => Promise<FirmwareRelease | null>;
  downloadImage: (version: string) => Promise<Uint8Array>;
}

export function createFirmwareService({ callApi }: ApiClient): FirmwareService {
  return {
    fetchLatestRelease: async () => {
      try {
        return await callApi(
          { method: 'GET', path: '/firmware/latest' },
          firmwareReleaseSchema
        );
      } catch (error) {
        if (error instanceof ApiError && error.code === 'firmware_not_found')
          return null;
        throw error;
      }
    },
    downloadImage: version =>
      callApi(
        {
          method: 'GET',
          path: `/firmware/${encodeURIComponent(version)}`,
          responseType: 'bytes',
        },
        z.instanceof(Uint8Array)
      ),
  };
}
