// The large picture of the Arrow view. It fills the space that the text leaves.
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ICON_SIZES } from '../../../theme/tokens';
import type { InstructionDisplay } from './guidanceDisplay';
import { TurnArrow } from './TurnArrow';

const SYMBOL_ICONS = {
  arrival: Flag,
  offRoute: RouteOff,
  uncertain: LocateOff,
};

export function GuidanceSymbol({
  symbol,
  angleDeg,
}: Pick<InstructionDisplay, 'symbol' | 'angleDeg'>): ReactElement {
  const isPointer = symbol === 'pointer';
  return (
    <View aria-hidden style={styles.space}>
      <View style={[StyleSheet.absoluteFill, styles.symbol]}>
        {symbol === 'arrow' || isPointer ? (
          <TurnArrow
            bendDeg={isPointer ? 0 : angleDeg}
            rotationDeg={isPointer ? angleDeg : 0}
          />
        ) : (
          <Icon icon={SYMBOL_ICONS[symbol]} color="route" size="xl" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, minHeight: ICON_SIZES.xl, maxHeight: 300 },
  symbol: { alignItems: 'center', justifyContent: 'center' },
});
