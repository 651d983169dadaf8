// Packet ages, estimated across the phone's and the wearable's clocks.
import { createPacketAgeEstimator } from '../../src/wearable/protocol/packetAge';

/** Each packet is [phoneTimeMs, uptimeMs]. Returns the age of the last one. */
function estimateLastAgeMs(packets) {
  let timeMs;
  const estimateAgeMs = createPacketAgeEstimator({ getTimeMs: () => timeMs });
  return packets
    .map(([phoneTimeMs, uptimeMs]) => {
      timeMs = phoneTimeMs;
      return estimateAgeMs(uptimeMs);
    })
    .at(-1);
}

test('measures how much later than usual a packet arrives', () => {
  expect(
    estimateLastAgeMs([
      [0, 5000],
      [1700, 5200],
    ])
  ).toBeCloseTo(1500, -2);
});

test('corrects itself when the first packet was the late one', () => {
  expect(
    estimateLastAgeMs([
      [900, 0],
      [1000, 1000],
      [2700, 1200],
    ])
  ).toBeCloseTo(1500, -2);
});

test('is unaffected when the uptime wraps', () => {
  expect(
    estimateLastAgeMs([
      [0, 2 ** 32 - 100],
      [200, 100],
    ])
  ).toBe(0);
});

test('does not accumulate a day of oscillator drift', () => {
  const packets = Array.from({ length: 86_400 }, (_, second) => [
    second * 1000,
    Math.round(second * 999.5),
  ]);
  expect(estimateLastAgeMs(packets)).toBe(0);
});

test('treats a stamp from the far future as corrupt', () => {
  expect(
    estimateLastAgeMs([
      [0, 0],
      [200, 9_000_000],
    ])
  ).toBe(Infinity);
});

test('does not let a corrupt stamp age the packets after it', () => {
  expect(
    estimateLastAgeMs([
      [0, 0],
      [200, 9_000_000],
      [400, 400],
    ])
  ).toBe(0);
});
