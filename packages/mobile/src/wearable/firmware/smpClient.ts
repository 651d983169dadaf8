// Sends SMP requests one at a time and matches each with its response.
import { z } from 'zod';
import type { Clock } from '../../devices/clock';
import type { WearableConnection } from '../../devices/wearableLink';
import { createDeferred, type Deferred } from '../../speech/deferred';
import { CHARACTERISTICS } from '../protocol/characteristics';
import {
  createSmpReassembler,
  encodeSmpFrame,
  isSameCommand,
  splitIntoPackets,
  type SmpCommand,
  type SmpFrame,
} from './smpFrames';

// The first upload request erases the flash slot, which can take several seconds.
const RESPONSE_TIMEOUT_MS = 10_000;
const MAX_ATTEMPT_COUNT = 3;
const SEQUENCE_NUMBER_COUNT = 256;

// SMP version 2 reports a group's errors in `err`, and its own in `rc`.
const statusSchema = z.object({
  rc: z.int().optional(),
  err: z.object({ rc: z.int() }).optional(),
});

export interface SmpClient {
  /** Rejects on an SMP error code, a malformed body, a timeout or a closed link. */
  sendRequest: <Body>(
    command: SmpCommand,
    body: object,
    responseSchema: z.ZodType<Body>
  ) => Promise<Body>;
  closeClient: () => void;
}

interface Exchange {
  request: SmpFrame;
  addPacket: (packet: Uint8Array) => SmpFrame | null;
  /** Null when no response came. */
  response: Deferred<SmpFrame | null>;
}

function isResponseTo(request: SmpFrame, frame: SmpFrame): boolean {
  return (
    frame.sequenceNumber === request.sequenceNumber &&
    isSameCommand(frame, { ...request, operation: request.operation + 1 })
  );
}

export function createSmpClient(
  connection: WearableConnection,
  clock: Clock
): SmpClient {
  let exchange: Exchange | undefined;
  let requestQueue: Promise<unknown> = Promise.resolve();
  let sequenceNumber = 0;
  let isClosed = false;

  const unsubscribe = connection.watchValue(CHARACTERISTICS.smp, packet => {
    if (!exchange) return;
    const frame = exchange.addPacket(packet);
    if (frame && isResponseTo(exchange.request, frame))
      exchange.response.resolve(frame);
  });

  async function writeFrame(frame: SmpFrame): Promise<void> {
    for (const packet of splitIntoPackets(
      encodeSmpFrame(frame),
      connection.maxWriteByteCount
    )) {
      await connection.writeWithoutResponse(CHARACTERISTICS.smp, packet);
    }
  }

  function exchangeFrames(
    command: SmpCommand,
    body: object
  ): Promise<SmpFrame | null> {
    const request = { ...command, sequenceNumber, body };
    sequenceNumber = (sequenceNumber + 1) % SEQUENCE_NUMBER_COUNT;
    const response = createDeferred<SmpFrame | null>(clock);
    response.resolveAfter(RESPONSE_TIMEOUT_MS, null);
    exchange = { request, response, addPacket: createSmpReassembler() };
    writeFrame(request).catch(() => response.resolve(null));
    return response.promise;
  }

  async function exchangeWithRetries(
    command: SmpCommand,
    body: object
  ): Promise<SmpFrame | null> {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && !isClosed; attempt++) {
      const response = await exchangeFrames(command, body);
      if (response) return response;
    }
    return null;
  }

  return {
    sendRequest: async (command, body, responseSchema) => {
      const pendingResponse = requestQueue.then(() =>
        exchangeWithRetries(command, body)
      );
      requestQueue = pendingResponse;
      const response = await pendingResponse;

      const name = `SMP command ${command.commandId} of group ${command.groupId}`;
      if (!response) throw new Error(`${name} got no response.`);
      const { rc, err } = statusSchema.parse(response.body);
      const errorCode = err?.rc ?? rc;
      if (errorCode) throw new Error(`${name} failed with rc ${errorCode}.`);
      return responseSchema.parse(response.body);
    },
    closeClient: () => {
      isClosed = true;
      unsubscribe();
      exchange?.response.resolve(null);
    },
  };
}
