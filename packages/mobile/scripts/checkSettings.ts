// Validates the env file that react-native-config compiles into the app. Gradle and
// Xcode run it with the name of the build configuration.
import { parse as parseEnv } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parsePhoneConfig, SETTING_NAMES } from '../src/config/phoneConfig';
import { MOBILE_DIRECTORY } from './paths';

function readSettings(): Record<string, string> {
  const { ENVFILE } = process.env;
  const envPath = path.resolve(MOBILE_DIRECTORY, ENVFILE || '.env');
  // On iOS a missing ENVFILE silently falls back to .env, so it must exist.
  if (!ENVFILE && !existsSync(envPath)) return {};
  const envText = readFileSync(envPath, 'utf8');
  // dotenv accepts both, but react-native-config would compile a wrong value.
  if (/^\uFEFF|^[^#\n]*=.*#/m.test(envText)) {
    throw new Error(
      'The env file must have no byte order mark and no comment after a value.'
    );
  }
  return parseEnv(envText);
}

function checkSettings(configuration: string | undefined): void {
  const settings = readSettings();
  const unknownNames = Object.keys(settings).filter(
    name => !SETTING_NAMES.includes(name)
  );
  if (unknownNames.length > 0) {
    throw new Error(
      `${unknownNames.join(', ')} would be compiled into the app. Only ${SETTING_NAMES.join(' and ')} are allowed.`
    );
  }
  parsePhoneConfig(settings, { isRelease: configuration !== 'Debug' });
}

try {
  checkSettings(process.argv.at(2));
} catch (error) {
  // Xcode shows lines that start with "error:" in its issue list.
  console.error(
    `error: ${(error as Error).message} See packages/mobile/.env.example.`
  );
  process.exitCode = 1;
}
