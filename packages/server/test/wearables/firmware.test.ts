// Publishing firmware, and the /firmware routes.
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { buildSampleFirmware } from '../../dev/sampleFirmware';
import { withTemporaryFile } from '../../dev/temporaryFiles';
import { FirmwareService } from '../../src/services/wearables/firmware';
import { verifyFirmwareImage } from '../../src/services/wearables/firmwareImage';
import { createClient, getRefusal } from '../support/apiClient';
import { runScript } from '../support/runScript';
import { startTestApi } from '../support/testApi';

const IMAGE = buildSampleFirmware();
// The SHA-256 of the file that imgtool 2.5.2 writes for the same body and key.
const IMGTOOL_SHA256 =
  '5aea5630c5d5896251b208bcae328e48409f9f31be17f0be101236db286f37b7';
// Written by imgtool 2.5.2 without --key.
const UNSIGNED_IMAGE = Buffer.from(
  'PbjzlgAAAAAgAAAACAAAAAAAAAACAAMAAAAAAAAAAABmaXJtd2FyZQdpKAAQACAAlSlAVk6I8fIcaCBudIZ4oZq7KoJkQu8EUJxn8FwqQuo=',
  'base64'
);

const api = await startTestApi();
const client = createClient(api.url);
beforeEach(() => api.db.deleteFrom('firmwareReleases').execute());

function publishImage(image) {
  return new FirmwareService(api.db).publishRelease(verifyFirmwareImage(image));
}

function runPublishCommand(contents) {
  return withTemporaryFile('image.bin', contents, filePath =>
    runScript('scripts/publishFirmware.ts', ['image.bin'], {
      DATABASE_URL: api.databaseUrl,
      INIT_CWD: path.dirname(filePath),
    })
  );
}

test('the command offers an image at a path relative to where it was typed', async () => {
  const { exitCode } = await runPublishCommand(IMAGE);

  expect(exitCode).toBe(0);
  await client.get('/firmware/latest').expect(200, {
    version: '1.3.0',
    size: IMAGE.length,
    sha256: IMGTOOL_SHA256,
  });
});

test('the command refuses an unsigned image in one line, and offers nothing', async () => {
  const { exitCode, stderr } = await runPublishCommand(UNSIGNED_IMAGE);

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(
    /^Cannot publish .*image\.bin: The image is not signed.*\n$/
  );
  expect(getRefusal(await client.get('/firmware/latest'))).toBe(
    '404 firmware_not_found'
  );
});

test.each([
  ['an empty file', Buffer.alloc(0), 'MCUboot image header'],
  [
    'an Intel HEX file',
    Buffer.from(':020000040000FA\n'.repeat(9)),
    'MCUboot image header',
  ],
  ['a truncated image', IMAGE.subarray(0, -1), 'truncated'],
  [
    'an image with a changed byte',
    Buffer.from(IMAGE).fill(0, 100, 101),
    'does not match its hash',
  ],
  [
    'a padded image',
    Buffer.concat([IMAGE, Buffer.alloc(16, 0xff)]),
    '16 bytes after the image',
  ],
])('%s is refused', (_name, contents, expected) => {
  expect(() => verifyFirmwareImage(contents)).toThrow(expected);
});

test('the download is the published file', async () => {
  await publishImage(IMAGE);

  const { body } = await client
    .get('/firmware/1.3.0')
    .expect('Content-Type', 'application/octet-stream');

  expect(body.equals(IMAGE)).toBe(true);
});

test('a version that was not published is not found', async () => {
  expect(getRefusal(await client.get('/firmware/9.9.9'))).toBe(
    '404 firmware_not_found'
  );
});

test('the latest release is the highest version, not the last published', async () => {
  await publishImage(buildSampleFirmware('1.10.0'));
  await publishImage(buildSampleFirmware('1.9.0'));

  const { body } = await client.get('/firmware/latest');

  expect(body.version).toBe('1.10.0');
});

test('publishing the same file twice succeeds', async () => {
  await publishImage(IMAGE);

  await expect(publishImage(IMAGE)).resolves.toBeUndefined();
});

test('a published version cannot be replaced', async () => {
  await publishImage(IMAGE);

  await expect(publishImage(buildSampleFirmware('1.3.0', 100))).rejects.toThrow(
    'Version 1.3.0 is already published'
  );
});
