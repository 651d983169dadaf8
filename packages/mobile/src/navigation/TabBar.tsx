// The tab bar. With large text the labels become pills that wrap onto more lines.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Navigation from 'lucide-react-native/icons/navigation';
import RadioWaves from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Control } from '../components/Control';
import { Icon } from '../components/Icon';
import { TabList } from '../components/TabList';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { usePalette } from '../hooks/usePalette';
import { RADII, SPACING } from '../theme/tokens';
import type { TabParams } from './screenParams';

interface TabDescription {
  label: string;
  hint: string;
  icon: LucideIcon;
}

interface TabProps extends TabDescription {
  isSelected: boolean;
  onPress: () => void;
}

const TABS: Record<keyof TabParams, TabDescription> = {
  NavigateTab: {
    label: 'Navigate',
    hint: 'Search for a place or hear where you are',
    icon: Navigation,
  },
  ExploreTab: {
    label: 'Explore',
    hint: 'Hear about places near you',
    icon: Compass,
  },
  MyPlacesTab: {
    label: 'My Places',
    hint: 'Shows your saved places and history',
    icon: Star,
  },
  DeviceTab: {
    label: 'Device',
    hint: 'Pair and set up the shoulder wearable',
    icon: RadioWaves,
  },
  SettingsTab: {
    label: 'Settings',
    hint: 'Change speech, walking and account settings',
    icon: Settings,
  },
};

function IconTab({ icon, isSelected, ...action }: TabProps): ReactElement {
  const palette = usePalette();
  return (
    <Control
      {...action}
      role="tab"
      state={{ selected: isSelected }}
      style={styles.tab}
    >
      <View
        style={[
          styles.iconPill,
          isSelected && { backgroundColor: palette.action },
        ]}
      >
        <Icon icon={icon} color={isSelected ? 'onAction' : 'secondaryText'} />
      </View>
      <AppText
        variant={isSelected ? 'tabStrong' : 'tab'}
        color={isSelected ? 'action' : 'secondaryText'}
      >
        {action.label}
      </AppText>
    </Control>
  );
}

function TextTab({ isSelected, label, hint, onPress }: TabProps): ReactElement {
  const palette = usePalette();
  return (
    <Control
      label={label}
      role="tab"
      hint={hint}
      onPress={onPress}
      state={{ selected: isSelected }}
      style={[
        styles.tab,
        styles.textPill,
        { backgroundColor: isSelected ? palette.action : palette.fill },
      ]}
    >
      <AppText variant="tabPill" color={isSelected ? 'onAction' : 'text'}>
        {label}
      </AppText>
    </Control>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const Tab = useIsLargeText() ? TextTab : IconTab;
  return (
    <TabList
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.divider,
          paddingBottom: Math.max(insets.bottom, SPACING.s),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          {...TABS[name as keyof TabParams]}
          isSelected={index === state.index}
          onPress={() => {
            // On the current tab, this event pops its stack to the first screen.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (index !== state.index) navigation.navigate(name);
          }}
        />
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: SPACING.s,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  iconPill: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.l,
  },
  textPill: { margin: 2, paddingHorizontal: SPACING.xs, borderRadius: RADII.m },
});
