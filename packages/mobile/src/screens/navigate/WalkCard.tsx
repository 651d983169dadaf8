// The way back to a walk: one in progress, one cut short, or the door of one just ended.
import { joinClauses } from '@noonward/shared';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../components/actions';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { SPACING } from '../../theme/tokens';

interface WalkOffer {
  icon: LucideIcon;
  title: string;
  placeName: string;
  action: Action;
  dismissal?: Action;
}

function useWalkOffer(): WalkOffer | null {
  const { guidance } = useRuntime();
  const navigation = useScreenNavigation();
  const { currentPlace, resumablePlace, arrivedPlace } = useAppStore(
    'guidance',
    state => ({
      currentPlace: state.session?.place,
      resumablePlace: state.resumablePlace,
      arrivedPlace: state.arrivedPlace,
    })
  );

  if (currentPlace) {
    return {
      icon: Navigation,
      title: 'Walk in progress',
      placeName: currentPlace.name,
      action: {
        label: 'Return to guidance',
        hint: 'Shows the next instruction, Repeat and Stop',
        onPress: () => navigation.navigate('Guidance'),
      },
    };
  }
  if (resumablePlace) {
    return {
      icon: Pause,
      title: 'Unfinished walk',
      placeName: resumablePlace.name,
      action: {
        label: 'Resume',
        hint: 'Continues guidance from where you are',
        onPress: guidance.resumeStoredWalk,
      },
      dismissal: {
        label: 'Discard walk',
        hint: 'Forgets the unfinished walk',
        onPress: guidance.discardStoredWalk,
      },
    };
  }
  return (
    arrivedPlace && {
      icon: Flag,
      title: 'Arrived',
      placeName: arrivedPlace.name,
      action: {
        label: 'Find the door',
        hint: 'Speaks the distance and direction that are left',
        onPress: () => void guidance.announceDoor(),
      },
      dismissal: {
        label: 'Done',
        hint: 'Hides this card',
        onPress: guidance.dismissArrival,
      },
    }
  );
}

export function WalkCard(): ReactElement | null {
  const offer = useWalkOffer();
  if (!offer) return null;
  const { icon, title, placeName, action, dismissal } = offer;
  return (
    <Card>
      <View>
        <Row icon={icon} title={title} detail={placeName} />
        <View style={styles.buttons}>
          <ButtonRow>
            <Button
              {...action}
              spokenLabel={joinClauses(action.label, placeName)}
              isLarge={false}
              hasAutoFocus
            />
            {dismissal && <Button {...dismissal} variant="secondary" />}
          </ButtonRow>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: SPACING.m, paddingTop: SPACING.xs },
});
