import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../../scripts/paths';
import { parsePhoneConfig } from '../../src/config/phoneConfig';

describe('parsePhoneConfig', () => {
  const parseRelease = values => parsePhoneConfig(values, { isRelease: true });
  const parseDebug = values => parsePhoneConfig(values, { isRelease: false });

  test.each([
    [' https://api.noonward.test/ ', 'https://api.noonward.test'],
    ['https://noonward.test:8443/api/', 'https://noonward.test:8443/api'],
  ])('normalizes the address "%s"', (API_URL, expected) => {
    expect(parseRelease({ API_URL }).apiUrl).toBe(expected);
  });

  test.each([
    undefined,
    '',
    'http://api.noonward.test',
    'api.noonward.test',
    'https://',
    'https://user:password@api.noonward.test',
    'https://api.noonward.test/?key=1',
  ])('a release refuses the address %j', API_URL => {
    expect(() => parseRelease({ API_URL })).toThrow('API_URL');
  });

  test('a debug build needs no settings', () => {
    expect(parseDebug({})).toEqual({
      apiUrl: 'http://localhost:3000',
      mapboxToken: null,
    });
  });

  test('accepts a public Mapbox token', () => {
    expect(parseDebug({ MAPBOX_TOKEN: 'pk.abc' }).mapboxToken).toBe('pk.abc');
  });

  test('refuses a secret Mapbox token', () => {
    expect(() => parseDebug({ MAPBOX_TOKEN: 'sk.abc' })).toThrow(
      'MAPBOX_TOKEN'
    );
  });
});

describe('the build-time check', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'noonward-settings-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  /** Runs the command that Gradle and Xcode run. */
  function checkSettings(configuration, envText) {
    const envPath = path.join(directory, '.env');
    writeFileSync(envPath, envText);
    return spawnSync(
      process.execPath,
      ['--import', 'tsx', 'scripts/checkSettings.ts', configuration],
      {
        cwd: MOBILE_DIRECTORY,
        encoding: 'utf8',
        env: { ...process.env, ENVFILE: envPath },
      }
    );
  }

  test.each([
    ['Release', 'API_URL=https://api.noonward.test'],
    ['Debug', 'API_URL=http://localhost:3000'],
  ])('passes a %s build with %s', (configuration, envText) => {
    expect(checkSettings(configuration, envText).status).toBe(0);
  });

  test('fails a release build whose address is not HTTPS', () => {
    const { status, stderr } = checkSettings(
      'Release',
      'API_URL=http://api.noonward.test'
    );
    expect(status).toBe(1);
    expect(stderr).toContain('API_URL must start with https://');
  });

  test('fails a build that would contain a server setting, without printing its value', () => {
    const { status, stderr } = checkSettings(
      'Debug',
      'WEARABLE_SECRET=factory-key'
    );
    expect(status).toBe(1);
    expect(stderr).toContain('WEARABLE_SECRET');
    expect(stderr).not.toContain('factory-key');
  });

  test('fails on a trailing comment, which would become part of the value', () => {
    const { status, stderr } = checkSettings(
      'Release',
      'API_URL=https://api.noonward.test # live'
    );
    expect(status).toBe(1);
    expect(stderr).toContain('comment');
  });
});
