// Firmware updates under lost links, lost power and bad images.
import fc from 'fast-check';
import { buildSampleFirmware } from '../../../server/dev/sampleFirmware';
import { readSlotImage } from '../../dev/wearable/bootloader';
import { startTestRuntime } from '../support/testRuntime';
import {
  checkForUpdate,
  expectConfirmedImage,
  getUpdate,
  interceptSmpPackets,
  startUpdate,
  waitForStatus,
  waitForUpdate,
} from './firmwareSupport';
import {
  changeWearable,
  cycleWearablePower,
  pairWearable,
  startPairedRuntime,
} from './support';

const IMAGE = buildSampleFirmware('1.3.0', 1200);

function flipByte(bytes, index) {
  const copy = Uint8Array.from(bytes);
  copy[index] ^= 0xff;
  return copy;
}

/** Installs `image`, and drops the link in place of each SMP packet in `cutIndexes`. */
async function installWithCuts(image, cutIndexes, mtu = 185) {
  const app = await startTestRuntime();
  app.wearable.store.setState({ mtu });
  const traffic = { packetCount: 0, requestByteCount: 0 };
  interceptSmpPackets(app, (packet, direction) => {
    if (getUpdate(app).status === 'idle') return packet;
    if (direction === 'request') traffic.requestByteCount += packet.length;
    if (!cutIndexes.includes(traffic.packetCount++)) return packet;
    app.wearable.dropConnection();
    return null;
  });
  await pairWearable(app);
  await startUpdate(app, image);
  await waitForStatus(app, 'installed');
  return { app, ...traffic };
}

describe('a lost link', () => {
  test('resumes to an identical image when cut at each packet in turn', async () => {
    const { packetCount } = await installWithCuts(IMAGE, []);
    expect(packetCount).toBeGreaterThan(20);
    for (let index = 0; index < packetCount; index++) {
      const { app } = await installWithCuts(IMAGE, [index]);
      expectConfirmedImage(app, IMAGE);
    }
  });

  test('resumes to an identical image for any size, MTU and set of cuts', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 5000 }),
        fc.array(fc.nat(80), { minLength: 1, maxLength: 5 }),
        fc.integer({ min: 23, max: 515 }),
        async (bodySize, cutIndexes, mtu) => {
          const image = buildSampleFirmware('1.3.0', bodySize);
          const { app } = await installWithCuts(image, cutIndexes, mtu);
          expectConfirmedImage(app, image);
        }
      ),
      { seed: 7, numRuns: 25 }
    );
  });

  test('does not send the uploaded part again', async () => {
    const image = buildSampleFirmware('1.3.0');
    const uncut = await installWithCuts(image, []);
    const cut = await installWithCuts(image, [
      Math.round(uncut.packetCount * 0.8),
    ]);
    expect(cut.requestByteCount / uncut.requestByteCount).toBeLessThan(1.05);
  });
});

describe('lost power', () => {
  test('restarts the upload when the wearable is switched on again', async () => {
    const app = await startPairedRuntime();
    await startUpdate(app, IMAGE);
    await waitForUpdate(app, ({ percent }) => percent > 50);
    await cycleWearablePower(app);
    expectConfirmedImage(app, IMAGE);
  });

  test('says what to do when the wearable does not come back', async () => {
    const app = await startPairedRuntime();
    await startUpdate(app, IMAGE);
    await waitForStatus(app, 'restarting');
    await app.clock.advanceTime(1000);
    await changeWearable(app, { isPoweredOn: false }, 130_000);
    expect(app.getSpokenTexts().at(-1)).toMatch('has not come back');
  });

  test('confirms an image that a killed app left unconfirmed', async () => {
    const { storedItems } = await startPairedRuntime();
    const app = await startTestRuntime({ storedItems });
    app.wearable.flash.setState({
      secondary: readSlotImage(IMAGE),
      swapType: 'test',
    });
    await changeWearable(app, { isPoweredOn: true });
    expectConfirmedImage(app, IMAGE);
  });
});

describe('the old firmware keeps running', () => {
  async function expectFailure(app, expectedMessage) {
    await waitForStatus(app, 'failed');
    expect(getUpdate(app).message).toMatch(expectedMessage);
    expect(app.wearable.flash.getState()).toMatchObject({
      primary: { version: '1.2.0' },
      swapType: 'none',
    });
  }

  test('when the download does not have the offered hash', async () => {
    const app = await startPairedRuntime();
    app.backend.seedFirmware(IMAGE);
    await checkForUpdate(app);
    app.backend.seedFirmware(flipByte(IMAGE, 100));
    app.runtime.wearable.installUpdate();
    await expectFailure(app, 'The download was damaged');
  });

  test.each([
    ['body', 100],
    ['signature', IMAGE.length - 40],
  ])('when the bootloader finds a changed %s', async (_part, index) => {
    const app = await startPairedRuntime();
    await startUpdate(app, flipByte(IMAGE, index));
    await expectFailure(app, 'Its old firmware is still running');
  });

  test('when the new image crashes at start', async () => {
    const app = await startPairedRuntime();
    app.wearable.store.setState({ isNextImageFaulty: true });
    await startUpdate(app, IMAGE);
    await expectFailure(app, 'Its old firmware is still running');
  });

  test.each([
    [
      'a chunk is corrupted on the way',
      packet => (packet.length > 150 ? flipByte(packet, 150) : packet),
    ],
    ['the wearable stops answering', () => null],
  ])('when %s', async (_fault, mapRequestPacket) => {
    const app = await startTestRuntime();
    interceptSmpPackets(app, (packet, direction) =>
      direction === 'request' ? mapRequestPacket(packet) : packet
    );
    await pairWearable(app);
    await startUpdate(app, IMAGE);
    await expectFailure(app, 'The wearable keeps its old firmware');
  });
});
