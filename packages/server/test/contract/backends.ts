// The real server and the app's in-memory backend, behind the app's Transport.
import { createHttpTransport } from '../../../mobile/src/services/http';
import { createMemoryBackend } from '../../../mobile/test/backend/memoryBackend';
import { createFixedMaps } from '../../../mobile/test/support/fixedMaps';
import { DEV_WEARABLE_SECRET } from '../../dev/devKeys';
import { FirmwareService } from '../../src/services/wearables/firmware';
import { verifyFirmwareImage } from '../../src/services/wearables/firmwareImage';
import { createEmail, PASSWORD } from '../support/apiClient';
import { startTestApi } from '../support/testApi';

function createCaller(transport, token?) {
  return (method, path, body?) =>
    transport.sendRequest({ method, path, body, token });
}

function createClients(transport) {
  const callPublicApi = createCaller(transport);
  return {
    transport,
    callPublicApi,
    signUp: async () => {
      const credentials = { email: createEmail(), password: PASSWORD };
      const { body } = await callPublicApi('POST', '/auth/signup', credentials);
      return {
        ...credentials,
        uid: body.profile.uid,
        callApi: createCaller(transport, body.token),
      };
    },
  };
}

async function startRealBackend() {
  const { url, db, mailbox } = await startTestApi({
    WEARABLE_SECRET: DEV_WEARABLE_SECRET,
  });
  return {
    ...createClients(createHttpTransport(url)),
    name: 'server',
    readResetCode: mailbox.takeResetCode,
    publishFirmware: image =>
      new FirmwareService(db).publishRelease(verifyFirmwareImage(image)),
    expireTrial: email =>
      db
        .updateTable('accounts')
        .set({ trialEndsAt: new Date(0) })
        .where('email', '=', email)
        .execute(),
  };
}

function startMemoryBackend() {
  const backend = createMemoryBackend({
    clock: { getTimeMs: Date.now },
    maps: createFixedMaps(),
  });
  return {
    ...createClients(backend.transport),
    name: 'in-memory backend',
    readResetCode: email => backend.getAccount(email).resetCode.code,
    publishFirmware: backend.seedFirmware,
    expireTrial: email => {
      backend.getAccount(email).trialEndsAt = new Date(0);
    },
  };
}

export async function startBackends() {
  return [await startRealBackend(), startMemoryBackend()];
}
