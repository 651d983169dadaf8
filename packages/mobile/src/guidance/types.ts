// The guidance runner, as the screens and the runtime see it.
import type { Place, Route } from '@noonward/shared';

export interface GuidanceRunner {
  /** Reads the stored walk and offers it as `resumablePlace`. */
  restoreState: () => Promise<void>;
  startGuidance: (place: Place, route: Route) => void;
  stopGuidance: () => void;
  repeatInstruction: () => void;
  resumeStoredWalk: () => void;
  discardStoredWalk: () => void;
  /** "Find the door": speaks the distance and direction left after arrival. */
  announceDoor: () => Promise<void>;
  dismissArrival: () => void;
  /** False at a kerb, in the road, or when a cue is about to be due. */
  isOptionalSpeechAllowed: () => boolean;
}
