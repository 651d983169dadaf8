// Speaks the headset's state as its pairing mode starts and ends.
import { speakResult } from '../../speech/speakResult';
import type { SpeechQueue } from '../../speech/types';
import type { Stores } from '../../stores';
import { HEADSET_DESCRIPTIONS } from '../wording';

interface HeadsetDependencies {
  stores: Pick<Stores, 'wearable'>;
  speech: SpeechQueue;
}

export function startHeadsetAnnouncer({
  stores,
  speech,
}: HeadsetDependencies): void {
  stores.wearable.subscribe(({ headsetState }, previous) => {
    const isDiscoverable = headsetState === 'discoverable';
    const wasDiscoverable = previous.headsetState === 'discoverable';
    if (headsetState === null || isDiscoverable === wasDiscoverable) return;
    const { title, detail } = HEADSET_DESCRIPTIONS[headsetState];
    speakResult(speech, 'wearableHeadset', `${title}. ${detail}.`);
  });
}
