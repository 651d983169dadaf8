// The in-memory backend's /wearables and /firmware routes.
import { createHash, createHmac } from 'node:crypto';
import {
  ACCESS_PERIOD_MONTHS,
  addUtcMonths,
  compareFirmwareVersions,
  DEFAULT_WEARABLE_SETTINGS,
  serialSchema,
  wearableRegistrationSchema,
  wearableUpdateSchema,
} from '@noonward/shared';
import { DEV_WEARABLE_SECRET } from '../../../server/dev/devKeys';
import { createRefusal, validateInput } from './refusals';
import type { BackendRoute } from './types';

const WARRANTY_MONTHS = 24;

export function computeDevProof(serial) {
  return createHmac('sha256', DEV_WEARABLE_SECRET).update(serial).digest('hex');
}

function findWearable(account, serial) {
  return account.wearables.find(wearable => wearable.serial === serial);
}

function registerWearable({ data, account, body, now }) {
  const { serial, proof, firmware } = validateInput(
    wearableRegistrationSchema,
    body
  );
  if (proof.toLowerCase() !== computeDevProof(serial))
    throw createRefusal('invalid_proof');
  const existing = findWearable(account, serial);
  if (existing) return Object.assign(existing, { firmware });
  if ([...data.accounts.values()].some(other => findWearable(other, serial)))
    throw createRefusal('wearable_linked');

  if (!data.warrantyEnds.has(serial))
    data.warrantyEnds.set(serial, addUtcMonths(now, WARRANTY_MONTHS));
  account.deviceAccessEndsAt ??= addUtcMonths(now, ACCESS_PERIOD_MONTHS);
  const wearable = {
    ...DEFAULT_WEARABLE_SETTINGS,
    serial,
    uid: account.uid,
    registeredAt: now.toISOString(),
    warrantyEndsAt: data.warrantyEnds.get(serial).toISOString(),
    firmware,
    battery: null,
  };
  account.wearables.push(wearable);
  return wearable;
}

function updateWearable({ account, body, parameter }) {
  const serial = validateInput(serialSchema, parameter);
  const update = validateInput(wearableUpdateSchema, body);
  const wearable = findWearable(account, serial);
  if (!wearable) throw createRefusal('wearable_not_found');
  return Object.assign(wearable, update);
}

function unlinkWearable({ account, parameter }) {
  const serial = validateInput(serialSchema, parameter);
  account.wearables = account.wearables.filter(row => row.serial !== serial);
}

function getFirmwareImage({ data, parameter: version }) {
  const image = data.firmwareImages.get(version);
  if (!image) throw createRefusal('firmware_not_found');
  return image;
}

function getLatestFirmware({ data }) {
  const version = [...data.firmwareImages.keys()]
    .sort(compareFirmwareVersions)
    .pop();
  const image = getFirmwareImage({ data, parameter: version });
  const sha256 = createHash('sha256').update(image).digest('hex');
  return { version, size: image.length, sha256 };
}

export const FIRMWARE_ROUTES: BackendRoute[] = [
  ['GET', '/firmware/latest', 200, getLatestFirmware],
  ['GET', '/firmware/:parameter', 200, getFirmwareImage],
];

export const WEARABLE_ROUTES: BackendRoute[] = [
  ['GET', '/wearables', 200, ({ account }) => account.wearables],
  ['POST', '/wearables', 201, registerWearable],
  ['PUT', '/wearables/:parameter', 200, updateWearable],
  ['DELETE', '/wearables/:parameter', 204, unlinkWearable],
];
