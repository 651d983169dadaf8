// Decides who uses the audio next: one waiting request, or the microphone.
import type { Devices } from '../devices';
import type { Stores } from '../stores';
import { createMicrophone } from './microphone';
import { createPendingRequests } from './pendingRequests';
import { startPlayback, type Playback, type PlaybackDevices } from './playback';
import { isEssential, isHigherPriority, isUrgent } from './priorities';
import { createTalkBackMonitor } from './talkBackMonitor';
import type { SpeechPriority, SpeechScheduler } from './types';

export interface SpeechDependencies {
  devices: PlaybackDevices & Pick<Devices, 'listener'>;
  stores: Pick<Stores, 'settings'>;
}

export function createSpeechScheduler({
  devices,
  stores,
}: SpeechDependencies): SpeechScheduler {
  const { clock, screenReader } = devices;
  const pendingRequests = createPendingRequests(clock);
  const talkBack = createTalkBackMonitor(devices, playNextRequest);
  const microphone = createMicrophone(devices, () => {
    silentSinceMs = clock.getTimeMs();
    scheduleDispatch();
  });
  let playback: Playback | null = null;
  let silentSinceMs = clock.getTimeMs();

  function isAudioInUse(): boolean {
    return playback !== null || microphone.isOpen();
  }

  function playNextRequest(): void {
    if (isAudioInUse()) return;
    const pending = pendingRequests.takeRequest();
    if (!pending) return scheduleDispatch();
    const { speechRate } = stores.settings.getState().settings;
    playback = startPlayback(devices, pending, speechRate);
    void playback.outcome.then(outcome => {
      playback = null;
      if (outcome !== 'refused') silentSinceMs = clock.getTimeMs();
      pending.resolve(outcome);
    });
  }

  function dispatchNext(): void {
    if (isAudioInUse()) return;
    const request = pendingRequests.peekRequest();
    if (microphone.isRequested() && !(request && isUrgent(request.priority))) {
      microphone.startRecognition();
    } else if (request && screenReader.getKind() === 'talkBack') {
      talkBack.startPolling();
    } else if (request) {
      playNextRequest();
    }
  }

  /** Deferred, so that requests made in the same tick are ordered by priority. */
  function scheduleDispatch(): void {
    void Promise.resolve().then(dispatchNext);
  }

  function preemptAudio(priority: SpeechPriority): void {
    microphone.cancelRecognition();
    playback?.shortenAnnouncementTimeout();
    if (playback && isHigherPriority(priority, playback.request.priority)) {
      playback.stopPlayback('interrupted');
    }
  }

  return {
    enqueueSpeech: request => {
      const outcome = pendingRequests.addRequest(request);
      if (isUrgent(request.priority)) preemptAudio(request.priority);
      scheduleDispatch();
      void outcome.then(scheduleDispatch);
      return outcome;
    },
    cancelSpeech: key => {
      pendingRequests.cancelRequest(key);
      if (playback?.request.key === key) playback.stopPlayback('cancelled');
    },
    recognizeSpeech: () => {
      if (playback && !isEssential(playback.request.priority))
        playback.stopPlayback('cancelled');
      scheduleDispatch();
      return microphone.requestRecognition();
    },
    cancelRecognition: microphone.cancelRecognition,
    getSilenceDurationMs: () =>
      isAudioInUse() || pendingRequests.peekRequest()
        ? 0
        : clock.getTimeMs() - silentSinceMs,
  };
}
