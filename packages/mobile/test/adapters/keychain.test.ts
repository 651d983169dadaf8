import { setUpNativePhone } from './nativePhone';

function createKeychain(platform) {
  const { native } = setUpNativePhone(platform);
  const { createPhoneKeychain } = require('../../src/devices/phone/keychain');
  return { ...createPhoneKeychain(), manager: native.RNKeychainManager };
}

test('reads a stored token', async () => {
  const { manager, readToken } = createKeychain('ios');
  manager.getGenericPasswordForOptions.mockResolvedValue({ password: 'abc' });
  expect(await readToken()).toBe('abc');
});

test('reads a missing entry as null', async () => {
  expect(await createKeychain('ios').readToken()).toBeNull();
});

test('treats a decryption failure on Android as signed out', async () => {
  const { manager, readToken } = createKeychain('android');
  manager.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Decryption failed')
  );
  expect(await readToken()).toBeNull();
});

test('does not mistake an unavailable iOS keychain for signed out', async () => {
  const { manager, readToken } = createKeychain('ios');
  manager.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Interaction not allowed')
  );
  await expect(readToken()).rejects.toThrow('Interaction not allowed');
});

test('stores the token on this phone only, readable while it is locked', async () => {
  const { manager, writeToken } = createKeychain('ios');
  await writeToken('abc');
  expect(manager.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the token was not stored', async () => {
  const { manager, writeToken } = createKeychain('android');
  manager.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(writeToken('abc')).rejects.toThrow();
});

test('deletes the entry that it wrote', async () => {
  const { deleteToken, manager, writeToken } = createKeychain('ios');
  await writeToken('abc');
  await deleteToken();
  const [{ service }] = manager.setGenericPasswordForOptions.mock.calls[0];
  expect(manager.resetGenericPasswordForOptions.mock.calls[0][0]).toMatchObject(
    { service }
  );
});
