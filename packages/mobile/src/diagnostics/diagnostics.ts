// Collects event names while diagnostics are switched on, and sends them in batches.
import {
  MAX_DIAGNOSTIC_BATCH_SIZE,
  type DiagnosticEvent,
} from '@noonward/shared';
import { z } from 'zod';
import type { Devices } from '../devices';
import type { ApiClient } from '../services/apiClient';
import { sendDiagnosticsReport } from '../services/diagnostics';
import { createStoredValue } from '../services/storedValue';
import type { Stores } from '../stores';

const BATCH_DELAY_MS = 30_000;

interface Diagnostics {
  /** Records the start of the app, once the settings have been restored. */
  restoreState: () => Promise<void>;
  /** Does nothing while diagnostics are off. */
  recordEvent: (event: DiagnosticEvent) => void;
}

interface DiagnosticsDependencies {
  devices: Pick<Devices, 'appInfo' | 'clock' | 'random' | 'storage'>;
  stores: Pick<Stores, 'settings'>;
  api: ApiClient;
}

export function createDiagnostics({
  devices: { appInfo, clock, random, storage },
  stores,
  api,
}: DiagnosticsDependencies): Diagnostics {
  const storedInstallId = createStoredValue(storage, 'installId', z.uuid());
  let unsentEvents: DiagnosticEvent[] = [];
  let isBatchScheduled = false;

  function isEnabled(): boolean {
    return stores.settings.getState().settings.diagnostics;
  }

  async function getInstallId(): Promise<string> {
    const existingId = await storedInstallId.readValue();
    if (existingId) return existingId;
    const installId = random.createUuid();
    await storedInstallId.writeValue(installId);
    return installId;
  }

  async function sendBatch(): Promise<void> {
    const installId = await getInstallId();
    const events = [...unsentEvents];
    if (events.length === 0) return;
    const { appVersion, osVersion } = appInfo;
    await sendDiagnosticsReport(api, {
      installId,
      appVersion,
      osVersion,
      events,
    });
    unsentEvents = unsentEvents.slice(events.length);
  }

  function scheduleBatch(): void {
    if (isBatchScheduled) return;
    isBatchScheduled = true;
    clock.startTimeout(() => {
      isBatchScheduled = false;
      // After a failure the events stay, and go with the next batch.
      sendBatch().catch(() => {});
    }, BATCH_DELAY_MS);
  }

  function recordEvent(event: DiagnosticEvent): void {
    if (!isEnabled()) return;
    if (unsentEvents.length < MAX_DIAGNOSTIC_BATCH_SIZE)
      unsentEvents.push(event);
    scheduleBatch();
  }

  stores.settings.subscribe(() => {
    if (!isEnabled()) unsentEvents = [];
  });

  return {
    recordEvent,
    restoreState: () => {
      recordEvent('app_started');
      return Promise.resolve();
    },
  };
}
