// The Arrow view: one large arrow, the distance to the next turn and its instruction.
import { capitalizeFirst, joinSentences } from '@noonward/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../theme/tokens';
import { GuidanceSymbol } from './GuidanceSymbol';
import { TripSummary } from './TripSummary';
import { useInstructionDisplay } from './useInstructionDisplay';

export function ArrowView(): ReactElement | null {
  const display = useInstructionDisplay();
  if (!display) return null;
  const { symbol, angleDeg, distance, distanceLabel, instruction, note } =
    display;
  return (
    <View style={styles.view}>
      <View style={styles.maneuver}>
        <GuidanceSymbol symbol={symbol} angleDeg={angleDeg} />
        {distanceLabel !== null && (
          <AccessibleGroup label={distanceLabel}>
            <AppText variant="figure" isCentered>
              {distance}
            </AppText>
          </AccessibleGroup>
        )}
        <AccessibleGroup
          label={joinSentences(instruction, note)}
          style={styles.instruction}
        >
          <AppText variant="headline" isCentered>
            {capitalizeFirst(instruction)}
          </AppText>
          {note !== '' && (
            <AppText color="secondaryText" isCentered>
              {capitalizeFirst(note)}
            </AppText>
          )}
        </AccessibleGroup>
      </View>
      <TripSummary isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: SPACING.l, paddingHorizontal: SPACING.l },
  maneuver: { flexGrow: 1, justifyContent: 'center' },
  instruction: { gap: SPACING.m },
});
