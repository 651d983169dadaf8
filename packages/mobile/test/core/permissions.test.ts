import { setPermission } from '../../dev/devices/phoneState';
import { createPermissionsManager } from '../../src/permissions/permissionsManager';
import { createStores } from '../../src/stores';
import { createTestPhone } from '../support/testPhone';

async function startWithUndeterminedMicrophone(options) {
  const phone = createTestPhone(options);
  setPermission(phone.store, 'microphone', 'undetermined');
  const stores = createStores();
  const manager = createPermissionsManager({ devices: phone.devices, stores });
  await manager.restoreState();
  const getMicrophoneStatus = () =>
    stores.system.getState().permissions.microphone;
  return { phone, manager, getMicrophoneStatus };
}

test('starting the app does not prompt', async () => {
  const { getMicrophoneStatus } = await startWithUndeterminedMicrophone();

  expect(getMicrophoneStatus()).toBe('undetermined');
});

test('an undetermined permission is requested when first needed', async () => {
  const { manager } = await startWithUndeterminedMicrophone();

  expect(await manager.ensurePermission('microphone')).toBe(true);
});

test('a refusal survives a restart when the OS reports undetermined', async () => {
  const first = await startWithUndeterminedMicrophone({
    phoneState: { promptAnswer: 'denied' },
  });
  await first.manager.ensurePermission('microphone');

  const second = await startWithUndeterminedMicrophone({
    storedItems: first.phone.storedItems,
  });

  expect(second.getMicrophoneStatus()).toBe('denied');
});

test('a grant in the system settings applies on return to the app', async () => {
  const { phone, manager, getMicrophoneStatus } =
    await startWithUndeterminedMicrophone({
      phoneState: { promptAnswer: 'denied' },
    });
  await manager.ensurePermission('microphone');

  phone.store.setState({ isInPocket: true });
  setPermission(phone.store, 'microphone', 'granted');
  phone.store.setState({ isInPocket: false });
  await phone.clock.advanceTime(0);

  expect(getMicrophoneStatus()).toBe('granted');
});
