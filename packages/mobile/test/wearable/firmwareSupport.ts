// Shared steps of the firmware tests.
import { bytesToHex } from '@noble/hashes/utils';
import { CHARACTERISTICS } from '../../src/wearable/protocol/characteristics';
import { getWearableState, interceptConnections } from './support';

const STEP_MS = 50;
const UPDATE_TIMEOUT_MS = 180_000;

export function getUpdate(app) {
  return getWearableState(app).firmwareUpdate;
}

export async function waitForUpdate(app, isExpected) {
  for (let elapsedMs = 0; !isExpected(getUpdate(app)); elapsedMs += STEP_MS) {
    if (elapsedMs > UPDATE_TIMEOUT_MS)
      throw new Error(`Timed out in state ${JSON.stringify(getUpdate(app))}`);
    await app.clock.advanceTime(STEP_MS);
  }
}

export function waitForStatus(app, expectedStatus) {
  return waitForUpdate(app, ({ status }) => status === expectedStatus);
}

export async function checkForUpdate({ runtime, clock }) {
  runtime.wearable.checkForUpdate();
  await clock.advanceTime(2000);
}

export async function startUpdate(app, image) {
  app.backend.seedFirmware(image);
  await checkForUpdate(app);
  app.runtime.wearable.installUpdate();
}

export function expectConfirmedImage({ wearable }, image) {
  const { primary, swapType } = wearable.flash.getState();
  expect(bytesToHex(primary.bytes)).toBe(image.toString('hex'));
  expect(swapType).toBe('none');
}

/** `mapPacket(packet, direction)` sees each SMP packet. Returning null loses it. */
export function interceptSmpPackets(app, mapPacket) {
  interceptConnections(app, ({ writeWithoutResponse, watchValue }) => ({
    writeWithoutResponse: async (characteristic, original) => {
      const packet = mapPacket(original, 'request');
      if (packet) await writeWithoutResponse(characteristic, packet);
    },
    watchValue: (characteristic, listener) =>
      watchValue(characteristic, original => {
        const packet =
          characteristic === CHARACTERISTICS.smp
            ? mapPacket(original, 'response')
            : original;
        if (packet) listener(packet);
      }),
  }));
}
