// Switches between the views of one screen. Fill and weight mark the current one.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Control } from './Control';
import { TabList } from './TabList';

export interface Segment<Value> {
  value: Value;
  label: string;
  hint: string;
}

interface SegmentsProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  segments,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <TabList
      style={[
        styles.track,
        !isLargeText && styles.horizontalTrack,
        { backgroundColor: palette.fill },
      ]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Control
            key={segment.label}
            label={segment.label}
            role="tab"
            hint={segment.hint}
            state={{ selected: isSelected }}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              !isLargeText && styles.horizontalSegment,
              isSelected && { backgroundColor: palette.action },
            ]}
          >
            <AppText
              variant={isSelected ? 'detailStrong' : 'detail'}
              color={isSelected ? 'onAction' : 'text'}
              isCentered
            >
              {segment.label}
            </AppText>
          </Control>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xs, borderRadius: RADII.l },
  horizontalTrack: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.m,
  },
  horizontalSegment: { flex: 1 },
});
