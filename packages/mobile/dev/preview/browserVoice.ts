// Says the simulated phone's utterances aloud, where the browser has a voice.
import { createWatcher, type PhoneStore } from '../devices/phoneState';

export function speakInBrowser(store: PhoneStore): void {
  const watchLatestUtterance = createWatcher(store, state =>
    state.utterances.at(-1)
  );
  watchLatestUtterance(utterance => {
    if (!utterance || utterance.result === 'finished') return;
    // The browser's voice can lag the simulated one by one utterance at most.
    if (utterance.result !== null || speechSynthesis.pending)
      speechSynthesis.cancel();
    if (utterance.result !== null) return;
    const speech = new SpeechSynthesisUtterance(utterance.text);
    speech.rate = utterance.rate;
    speechSynthesis.speak(speech);
  });
}
