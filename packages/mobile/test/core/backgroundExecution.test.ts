import { createBackgroundExecution } from '../../src/services/backgroundExecution';
import { createTestPhone } from '../support/testPhone';

const GUIDANCE = { title: 'Guiding', actions: ['repeat', 'stop'] };
const ALERTS = { title: 'Object alerts', actions: [] };

function createFixture() {
  const phone = createTestPhone();
  return {
    ...createBackgroundExecution(phone.devices.foregroundService),
    getNotification: () => phone.store.getState().notification,
  };
}

test('the notification with actions takes precedence', () => {
  const { acquireLease, getNotification } = createFixture();

  acquireLease(ALERTS);
  acquireLease(GUIDANCE);

  expect(getNotification()).toEqual(GUIDANCE);
});

test('the service runs until the last lease is released', () => {
  const { acquireLease, getNotification } = createFixture();
  const releaseAlerts = acquireLease(ALERTS);
  const releaseGuidance = acquireLease(GUIDANCE);

  releaseGuidance();
  expect(getNotification()).toEqual(ALERTS);

  releaseAlerts();
  expect(getNotification()).toBeNull();
});
