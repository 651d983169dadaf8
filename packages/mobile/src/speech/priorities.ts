// Comparisons between speech priorities.
import { SPEECH_PRIORITIES, type SpeechPriority } from './types';

export function isHigherPriority(
  first: SpeechPriority,
  second: SpeechPriority
): boolean {
  return SPEECH_PRIORITIES.indexOf(first) < SPEECH_PRIORITIES.indexOf(second);
}

/** Obstacles, turns and crossings: they preempt lesser speech and the microphone. */
export function isUrgent(priority: SpeechPriority): boolean {
  return isHigherPriority(priority, 'status');
}

/** Urgent speech and status: what the user cannot ask to hear again. */
export function isEssential(priority: SpeechPriority): boolean {
  return isHigherPriority(priority, 'requested');
}
