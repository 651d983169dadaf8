import { createHash } from 'node:crypto';
import { addUtcMonths, DEFAULT_WEARABLE_SETTINGS } from '@noonward/shared';
import { describe, expect, test } from 'vitest';
import { computeDevProof } from '../../../mobile/test/backend/wearableRoutes';
import { buildSampleFirmware } from '../../dev/sampleFirmware';
import { getRefusal } from '../support/apiClient';
import { startBackends } from './backends';

function registerWearable(
  { callApi },
  serial,
  proof = computeDevProof(serial)
) {
  return callApi('POST', '/wearables', { serial, proof, firmware: '1.2.0' });
}

function addMonths(timestamp, monthCount) {
  return addUtcMonths(new Date(timestamp), monthCount).toISOString();
}

describe.each(await startBackends())('$name', backend => {
  const { callPublicApi, signUp } = backend;

  test('registration starts a 24-month warranty', async () => {
    const user = await signUp();

    const { status, body } = await registerWearable(user, 'NW000001');

    expect(status).toBe(201);
    expect(body).toEqual({
      ...DEFAULT_WEARABLE_SETTINGS,
      serial: 'NW000001',
      uid: user.uid,
      registeredAt: expect.any(String),
      warrantyEndsAt: addMonths(body.registeredAt, 24),
      firmware: '1.2.0',
      battery: null,
    });
  });

  test("only an account's first registration sets its access period", async () => {
    const user = await signUp();

    const { body } = await registerWearable(user, 'NW000002');
    await registerWearable(user, 'NW000003');

    const { body: profile } = await user.callApi('GET', '/profile');
    expect(profile.deviceAccessEndsAt).toBe(addMonths(body.registeredAt, 3));
  });

  test('a wrong proof is refused', async () => {
    const response = await registerWearable(
      await signUp(),
      'NW000004',
      computeDevProof('NW000001')
    );

    expect(getRefusal(response)).toBe('403 invalid_proof');
  });

  test("another account's wearable cannot be registered or updated", async () => {
    await registerWearable(await signUp(), 'NW000005');
    const other = await signUp();

    const registration = await registerWearable(other, 'NW000005');
    const update = await other.callApi('PUT', '/wearables/NW000005', {
      battery: 1,
    });

    expect(getRefusal(registration)).toBe('409 wearable_linked');
    expect(getRefusal(update)).toBe('404 wearable_not_found');
  });

  test.each([
    ['/wearables/NW000006', 'NW000006'],
    ['/account', 'NW000007'],
  ])(
    'DELETE %s unlinks the wearable and keeps its warranty',
    async (path, serial) => {
      const user = await signUp();
      const first = await registerWearable(user, serial);
      await user.callApi('DELETE', path);

      const second = await registerWearable(await signUp(), serial);

      expect(second.body.warrantyEndsAt).toBe(first.body.warrantyEndsAt);
    }
  );

  test('a retried registration keeps the updated settings', async () => {
    const user = await signUp();
    const { body } = await registerWearable(user, 'NW000008');
    await user.callApi('PUT', '/wearables/NW000008', { hapticLevel: 5 });

    await registerWearable(user, 'NW000008');

    expect((await user.callApi('GET', '/wearables')).body).toEqual([
      { ...body, hapticLevel: 5 },
    ]);
  });

  test('the highest firmware version is offered, and downloads intact', async () => {
    const image = buildSampleFirmware('1.10.0');
    await backend.publishFirmware(image);
    await backend.publishFirmware(buildSampleFirmware('1.9.0'));

    const { body: release } = await callPublicApi('GET', '/firmware/latest');
    const download = await backend.transport.sendRequest({
      method: 'GET',
      path: `/firmware/${release.version}`,
      responseType: 'bytes',
    });

    const sha256 = createHash('sha256').update(image).digest('hex');
    expect(release).toEqual({ version: '1.10.0', size: image.length, sha256 });
    expect(image.equals(download.body)).toBe(true);
  });

  test('an unknown firmware version is not found', async () => {
    expect(getRefusal(await callPublicApi('GET', '/firmware/9.9.9'))).toBe(
      '404 firmware_not_found'
    );
  });
});
