// The guidance runner, as the screens and the runtime see it.
import type { DiagnosticEvent, Place, Route } from '@noonward/shared';
import type { Devices } from '../devices';
import type { HapticPattern } from '../devices/haptics';
import type { PermissionsManager } from '../permissions/permissionsManager';
import type { PositionTracker } from '../position/types';
import type { BackgroundExecution } from '../services/backgroundExecution';
import type { MapsService } from '../services/maps';
import type { SpeechQueue } from '../speech/types';
import type { Stores } from '../stores';

export interface GuidanceDependencies {
  devices: Pick<Devices, 'clock' | 'foregroundService' | 'haptics' | 'storage'>;
  stores: Pick<Stores, 'guidance' | 'position' | 'settings' | 'system'>;
  background: BackgroundExecution;
  maps: Pick<MapsService, 'route'>;
  permissions: Pick<PermissionsManager, 'ensurePermission'>;
  position: PositionTracker;
  speech: SpeechQueue;
  recordEvent: (event: DiagnosticEvent) => void;
  /** Called for each pattern that the phone plays. */
  onHaptic: (pattern: HapticPattern) => void;
  onArrival: (place: Place) => void;
}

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
