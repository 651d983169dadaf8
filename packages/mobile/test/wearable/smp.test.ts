// SMP framing and the client, against bytes laid out as MCUmgr documents them.
import { bytesToHex, hexToBytes } from '@noble/hashes/utils';
import fc from 'fast-check';
import { z } from 'zod';
import { createSimulatedClock } from '../../dev/devices/clock';
import { createEmitter } from '../../src/devices/emitter';
import { createSmpClient } from '../../src/wearable/firmware/smpClient';
import {
  createSmpReassembler,
  encodeSmpFrame,
  SMP_COMMANDS,
  splitIntoPackets,
} from '../../src/wearable/firmware/smpFrames';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

describe('frames', () => {
  test('encodes a version 2 request for the image state', () => {
    const frame = encodeSmpFrame({
      ...SMP_COMMANDS.readImageState,
      sequenceNumber: 0x42,
      body: {},
    });
    expect(bytesToHex(frame)).toBe('0800000100014200a0');
  });

  test('decodes a response whose CBOR map has an indefinite length', () => {
    const addPacket = createSmpReassembler();
    expect(addPacket(hexToBytes('0b00000900010701bf636f6666190200ff'))).toEqual(
      {
        operation: 3,
        groupId: 1,
        commandId: 1,
        sequenceNumber: 7,
        body: { off: 512 },
      }
    );
  });

  test('round-trips through packets of any size', () => {
    const frames = fc.record({
      operation: fc.nat(3),
      groupId: fc.nat(0xffff),
      commandId: fc.nat(0xff),
      sequenceNumber: fc.nat(0xff),
      body: fc.record({
        off: fc.nat(),
        data: fc.uint8Array({ maxLength: 600, size: 'max' }),
      }),
    });
    fc.assert(
      fc.property(
        frames,
        fc.integer({ min: 1, max: 512 }),
        (frame, packetSize) => {
          const results = splitIntoPackets(
            encodeSmpFrame(frame),
            packetSize
          ).map(createSmpReassembler());
          expect(results.filter(Boolean)).toEqual([frame]);
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  test('reads the frame that follows one with a random body', () => {
    const frame = { ...SMP_COMMANDS.reset, sequenceNumber: 1, body: {} };
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 255, size: 'max' }), body => {
        const addPacket = createSmpReassembler();
        addPacket(Uint8Array.of(9, 0, 0, body.length, 0, 1, 0, 0, ...body));
        expect(addPacket(encodeSmpFrame(frame))).toEqual(frame);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('the client', () => {
  async function startRequest() {
    const clock = createSimulatedClock(0);
    const notifications = createEmitter();
    const connection = {
      maxWriteByteCount: 20,
      writeWithoutResponse: async () => {},
      watchValue: (_characteristic, listener) =>
        notifications.subscribe(listener),
    };
    const client = createSmpClient(connection, clock);
    const result = client
      .sendRequest(SMP_COMMANDS.uploadImage, {}, z.object({ off: z.int() }))
      .catch(error => error.message);
    await clock.advanceTime(0);

    function sendResponse(sequenceNumber, body) {
      notifications.emit(
        encodeSmpFrame({
          ...SMP_COMMANDS.uploadImage,
          operation: 3,
          sequenceNumber,
          body,
        })
      );
    }
    return { client, clock, notifications, result, sendResponse };
  }

  test('ignores a response with another sequence number', async () => {
    const { result, sendResponse } = await startRequest();
    sendResponse(9, { off: 1 });
    sendResponse(0, { off: 2 });
    expect(await result).toEqual({ off: 2 });
  });

  test('accepts an rc of 0, as older servers send', async () => {
    const { result, sendResponse } = await startRequest();
    sendResponse(0, { rc: 0, off: 2 });
    expect(await result).toEqual({ off: 2 });
  });

  test.each([{ rc: 6 }, { err: { group: 1, rc: 6 } }])(
    'rejects on %j',
    async body => {
      const { result, sendResponse } = await startRequest();
      sendResponse(0, body);
      expect(await result).toMatch('failed with rc 6');
    }
  );

  test('repeats a request whose response was garbled', async () => {
    const { clock, notifications, result, sendResponse } = await startRequest();
    notifications.emit(hexToBytes('deadbeef'));
    sendResponse(0, { off: 1 });
    await clock.advanceTime(10_000);
    sendResponse(1, { off: 2 });
    expect(await result).toEqual({ off: 2 });
  });

  test('rejects after three timeouts', async () => {
    const { clock, result } = await startRequest();
    await clock.advanceTime(30_000);
    expect(await result).toMatch('got no response');
  });

  test('rejects at once when it is closed', async () => {
    const { client, result } = await startRequest();
    client.closeClient();
    expect(await result).toMatch('got no response');
  });
});
