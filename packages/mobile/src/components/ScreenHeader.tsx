// A screen's title: large on a tab's first screen, beside a back control elsewhere.
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  hasBack?: boolean;
  titleRef: Ref<View>;
}

export function ScreenHeader({
  title,
  hasBack,
  titleRef,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isCentered = !useIsLargeText() && hasBack;
  // Neither platform can move screen-reader focus to a Text, so a View wraps it.
  return (
    <View
      style={[
        styles.bar,
        hasBack && styles.backBar,
        isCentered && styles.centeredBar,
      ]}
    >
      {hasBack && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          hint="Returns to the previous screen"
          onPress={() => navigation.goBack()}
        />
      )}
      <View
        ref={titleRef}
        accessible
        accessibilityRole="header"
        style={styles.title}
      >
        <AppText
          variant={hasBack ? 'subheading' : 'title'}
          isCentered={isCentered}
        >
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  backBar: { marginHorizontal: -SPACING.s },
  centeredBar: { paddingRight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
