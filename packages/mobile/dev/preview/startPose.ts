// Fetches where the simulated walker starts on the current map.
import type { Pose } from '../walker/simulatedWalker';

const RETRY_DELAY_MS = 500;

/** Polls, because the page can open before the first import or the server is ready. */
export async function waitForStartPose(): Promise<Pose> {
  for (;;) {
    const response = await fetch('/start-pose');
    if (response.ok && (await fetch('/api/health')).ok) {
      return (await response.json()) as Pose;
    }
    await new Promise(resolve => window.setTimeout(resolve, RETRY_DELAY_MS));
  }
}
