// How long speech may wait, and how long it takes.
export const MAX_WAIT_MS = 3000;

// About 180 words a minute, the default of both platforms' voices.
const MS_PER_CHARACTER = 60;

export function estimateDurationMs(text: string, rate = 1): number {
  return (text.length * MS_PER_CHARACTER) / rate;
}
