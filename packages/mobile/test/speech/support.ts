// The real speech queue on a simulated phone.
import { createSpeechQueue } from '../../src/speech/speechQueue';
import { createStores } from '../../src/stores';
import { createTestPhone } from '../support/testPhone';

/** The simulated voice takes just under five seconds to say this. */
export const FIVE_SECOND_TEXT = Array(15).fill('word').join(' ');

export const neverSettle = () => new Promise(() => {});

export function createTestQueue(phoneState = {}) {
  const phone = createTestPhone({ phoneState });
  const stores = createStores();
  const speech = createSpeechQueue({ devices: phone.devices, stores });
  const { advanceTime } = phone.clock;
  return {
    ...phone,
    stores,
    speech,
    advanceTime,
    enqueue: (text, priority, options = {}) =>
      speech.enqueueSpeech({ text, priority, ...options }),
    getUtterances: () => phone.store.getState().utterances,
    getChannels: () =>
      phone.store.getState().utterances.map(({ channel }) => channel),
  };
}
