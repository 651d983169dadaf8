// Keeps the pairing and the registrations on the phone.
import {
  wearableRegistrationSchema,
  wearableSettingsSchema,
} from '@noonward/shared';
import { z } from 'zod';
import type { Devices } from '../devices';
import { createStoredValue } from '../services/storedValue';
import { speakResult } from '../speech/speakResult';
import type { SpeechQueue } from '../speech/types';
import type { Stores } from '../stores';
import { REGISTRATION_STATUSES } from '../stores/wearable';

const storedWearableSchema = z.object({
  pairing: z
    .object({
      deviceId: z.string(),
      identity: wearableRegistrationSchema,
      settings: wearableSettingsSchema,
    })
    .nullable(),
  registrations: z
    .object({
      uid: z.string(),
      serial: z.string(),
      status: z.enum(REGISTRATION_STATUSES),
      warrantyEndsAt: z.iso.datetime().nullable(),
    })
    .array(),
});

interface PersistenceDependencies {
  devices: Pick<Devices, 'storage'>;
  stores: Pick<Stores, 'wearable'>;
  speech: SpeechQueue;
}

/** Saves every change from now on. The returned function reads the stored state. */
export function startPersistence({
  devices,
  stores,
  speech,
}: PersistenceDependencies): () => Promise<void> {
  const stored = createStoredValue(
    devices.storage,
    'wearable',
    storedWearableSchema
  );

  function reportWriteFailure(): void {
    speakResult(
      speech,
      'wearableStorage',
      "The wearable's settings could not be saved. The phone may be out of space."
    );
  }

  stores.wearable.subscribe(({ pairing, registrations }, previous) => {
    if (
      pairing === previous.pairing &&
      registrations === previous.registrations
    )
      return;
    stored.writeValue({ pairing, registrations }).catch(reportWriteFailure);
  });

  return async () => {
    const state = await stored.readValue();
    if (state) stores.wearable.setState(state);
  };
}
