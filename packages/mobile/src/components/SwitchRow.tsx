// A row that turns something on or off. The whole row is the switch.
import { joinClauses } from '@noonward/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { RADII } from '../theme/tokens';
import { Control } from './Control';
import { RowContent } from './RowContent';

interface SwitchRowProps {
  label: string;
  hint: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  label,
  hint,
  detail,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Control
      label={joinClauses(label, detail)}
      role="switch"
      hint={hint}
      state={{ checked: isOn }}
      onPress={() => onChange(!isOn)}
    >
      <RowContent title={label} detail={detail} value={isOn ? 'On' : 'Off'}>
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? palette.action : palette.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.card }]} />
        </View>
      </RowContent>
    </Control>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADII.round },
});
