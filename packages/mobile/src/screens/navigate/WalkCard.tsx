// The way back to a walk: one in progress, one cut short, or the door of one just ended.
import DoorOpen from 'lucide-react-native/icons/door-open';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';

export function WalkCard(): ReactElement | null {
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
    return (
      <Card>
        <Row
          icon={Navigation}
          title="Return to guidance"
          detail={`Walking to ${currentPlace.name}`}
          hint="Shows the next instruction, Repeat and Stop"
          onPress={() => navigation.navigate('Guidance')}
        />
      </Card>
    );
  }
  if (resumablePlace) {
    return (
      <Card title="Unfinished walk">
        <Row
          icon={Play}
          title="Resume"
          detail={`Walk to ${resumablePlace.name}`}
          hint="Continues guidance from where you are"
          hasAutoFocus
          onPress={guidance.resumeStoredWalk}
        />
        <Row
          icon={X}
          title="Discard walk"
          hint="Forgets the unfinished walk"
          onPress={guidance.discardStoredWalk}
        />
      </Card>
    );
  }
  if (!arrivedPlace) return null;
  return (
    <Card title="Arrived">
      <Row
        icon={DoorOpen}
        title="Find the door"
        detail={arrivedPlace.name}
        hint="Speaks the distance and direction that are left"
        hasAutoFocus
        onPress={() => void guidance.announceDoor()}
      />
      <Row
        icon={X}
        title="Done"
        hint="Hides this card"
        onPress={guidance.dismissArrival}
      />
    </Card>
  );
}
