// Validates the phone build's settings. It runs at build time and again at start.
export const SETTING_NAMES = ['API_URL', 'MAPBOX_TOKEN'];

const DEBUG_API_URL = 'http://localhost:3000';
// React Native's URL class accepts any text, so it cannot validate.
const API_URL_PATTERN =
  /^https?:\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d+)?(\/[^\s?#]*)?$/i;

export interface PhoneConfig {
  /** Has no trailing slash. */
  apiUrl: string;
  mapboxToken: string | null;
}

type SettingValues = Record<string, string | undefined>;

function parseApiUrl(value: string, isRelease: boolean): string {
  if (isRelease && !value.toLowerCase().startsWith('https://')) {
    throw new Error('API_URL must start with https:// in a release build.');
  }
  if (value === '') return DEBUG_API_URL;
  if (!API_URL_PATTERN.test(value)) {
    throw new Error(
      'API_URL must be an http(s) URL without credentials, query or fragment.'
    );
  }
  return value.replace(/\/+$/, '');
}

function parseMapboxToken(value: string): string | null {
  if (value === '') return null;
  if (!/^pk\.\S+$/.test(value)) {
    throw new Error(
      'MAPBOX_TOKEN must be a public token, starting with "pk.".'
    );
  }
  return value;
}

export function parsePhoneConfig(
  { API_URL = '', MAPBOX_TOKEN = '' }: SettingValues,
  { isRelease }: { isRelease: boolean }
): PhoneConfig {
  return {
    apiUrl: parseApiUrl(API_URL.trim(), isRelease),
    mapboxToken: parseMapboxToken(MAPBOX_TOKEN.trim()),
  };
}
