// A screen's title: large on a tab's first screen, beside a back control elsewhere.
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  hasBack?: boolean;
  titleRef: Ref<Text>;
}

export function ScreenHeader({
  title,
  hasBack,
  titleRef,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  if (!hasBack) {
    return (
      <AppText ref={titleRef} variant="title" isHeading>
        {title}
      </AppText>
    );
  }
  return (
    <View style={[styles.bar, !isLargeText && styles.centeredBar]}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        hint="Returns to the previous screen"
        onPress={() => navigation.goBack()}
      />
      <AppText
        ref={titleRef}
        variant="subheading"
        isHeading
        isCentered={!isLargeText}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.s,
  },
  centeredBar: { paddingRight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
