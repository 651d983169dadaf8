import { z } from 'zod';
import { createStoredValue } from '../../src/services/storedValue';
import { createTestPhone } from '../support/testPhone';

function createStoredNumber(entries) {
  const phone = createTestPhone({ storedItems: new Map(entries) });
  return {
    storedItems: phone.storedItems,
    ...createStoredValue(phone.devices.storage, 'count', z.number()),
  };
}

test('a value in format version 1 is read', async () => {
  const stored = createStoredNumber([['count', '{"version":1,"value":7}']]);

  expect(await stored.readValue()).toBe(7);
});

test.each(['{"version":1,"val', '{"version":2,"value":7}'])(
  'unreadable data %s is backed up before it is replaced',
  async json => {
    const stored = createStoredNumber([['count', json]]);

    expect(await stored.readValue()).toBeNull();
    await stored.writeValue(1);

    expect(stored.storedItems.get('count.invalid')).toBe(json);
  }
);

test('deleting a value deletes its backup', async () => {
  const stored = createStoredNumber([['count', 'truncated']]);
  await stored.readValue();

  await stored.deleteValue();

  expect(stored.storedItems.size).toBe(0);
});
