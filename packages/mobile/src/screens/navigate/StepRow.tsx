// One step in Route Preview's list.
import {
  getStepListing,
  type ManeuverType,
  type RouteStep,
} from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import RisingBars from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Fence from 'lucide-react-native/icons/fence';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { useSettings } from '../../hooks/useSettings';

const MANEUVER_ICONS: Partial<Record<ManeuverType, LucideIcon>> = {
  cross: Footprints,
  stairs: RisingBars,
  lift: ArrowUpDown,
  underpass: ArrowDownToLine,
  gate: Fence,
  arrive: Flag,
};
const TURN_ICONS = {
  left: CornerUpLeft,
  right: CornerUpRight,
  straight: ArrowUp,
};

export function StepRow({ step }: { step: RouteStep }): ReactElement {
  const { title, detail, spoken } = getStepListing(step, useSettings());
  const icon =
    MANEUVER_ICONS[step.maneuverType] ?? TURN_ICONS[step.turn ?? 'straight'];
  return <Row icon={icon} title={title} detail={detail} spokenLabel={spoken} />;
}
