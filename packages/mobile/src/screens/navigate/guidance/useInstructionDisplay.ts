// Returns what to show for the next maneuver, or null once the walk has ended.
import { useAppStore } from '../../../hooks/useAppStore';
import { useSettings } from '../../../hooks/useSettings';
import {
  getInstructionDisplay,
  type InstructionDisplay,
} from './guidanceDisplay';

export function useInstructionDisplay(): InstructionDisplay | null {
  const settings = useSettings();
  const isOffRoute = useAppStore('guidance', ({ session }) =>
    Boolean(session?.routeVector)
  );
  // On the route the heading is not shown, so compass readings cause no render.
  const headingDeg = useAppStore('position', ({ heading }) =>
    isOffRoute && heading ? Math.round(heading.trueDeg) : null
  );
  return useAppStore(
    'guidance',
    ({ session }) =>
      session && getInstructionDisplay(session, headingDeg, settings)
  );
}
