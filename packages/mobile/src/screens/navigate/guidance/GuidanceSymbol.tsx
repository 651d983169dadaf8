// The large picture of the Arrow view. It fills the space that the text leaves.
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionDial } from '../../../components/DirectionDial';
import { Icon } from '../../../components/Icon';
import { ICON_SIZES } from '../../../theme/tokens';
import type { InstructionDisplay } from './guidanceDisplay';
import { TurnArrow } from './TurnArrow';

type GuidanceSymbolProps = Pick<InstructionDisplay, 'symbol' | 'angleDeg'>;

const SYMBOL_ICONS = {
  arrival: Flag,
  kerb: TriangleAlert,
  offRoute: RouteOff,
  uncertain: LocateOff,
};

function renderSymbol({ symbol, angleDeg }: GuidanceSymbolProps): ReactElement {
  if (symbol === 'arrow') return <TurnArrow bendDeg={angleDeg} />;
  if (symbol === 'routeDirection')
    return <DirectionDial angleDeg={angleDeg} size={ICON_SIZES.xl} />;
  return <Icon icon={SYMBOL_ICONS[symbol]} color="route" size="xl" />;
}

export function GuidanceSymbol(props: GuidanceSymbolProps): ReactElement {
  return (
    <View aria-hidden style={styles.space}>
      <View style={[StyleSheet.absoluteFill, styles.symbol]}>
        {renderSymbol(props)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, minHeight: ICON_SIZES.xl, maxHeight: 300 },
  symbol: { alignItems: 'center', justifyContent: 'center' },
});
