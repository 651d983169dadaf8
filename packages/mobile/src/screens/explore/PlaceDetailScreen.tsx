// One place: its category, address, distance and direction, with Go and Save.
import { CATEGORIES, joinClauses } from '@noonward/shared';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AccessibleGroup } from '../../components/AccessibleGroup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DirectionDial } from '../../components/DirectionDial';
import { Row } from '../../components/Row';
import { SavePlaceButton } from '../../components/SavePlaceButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { describeRelativePosition } from '../../explore/placeWording';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { useViewpoint } from '../../hooks/useViewpoint';
import type { ScreenProps } from '../../navigation/screenParams';
import { ICON_SIZES, SPACING } from '../../theme/tokens';
import { CATEGORY_DETAILS } from './categories';

export function PlaceDetailScreen({
  navigation,
  route,
}: ScreenProps<'PlaceDetail'>): ReactElement {
  const { place } = route.params;
  const { places } = useRuntime();
  const settings = useSettings();
  const viewpoint = useViewpoint();
  const position =
    viewpoint && describeRelativePosition(place, viewpoint, settings);
  const category = CATEGORIES.find(name => name === place.category);

  function previewRoute(): void {
    places.recordDestination(place, false);
    navigation.navigate('RoutePreview', { place });
  }

  const footer = (
    <>
      <SavePlaceButton place={place} />
      <Button
        icon={Navigation}
        label="Go"
        hint="Opens the route preview"
        onPress={previewRoute}
      />
    </>
  );

  return (
    <ScreenFrame title={place.name} hasBack footer={footer}>
      <Card>
        {position ? (
          <AccessibleGroup label={position.spoken} style={styles.position}>
            <DirectionDial angleDeg={position.angleDeg} size={ICON_SIZES.xl} />
            <AppText variant="heading" isCentered>
              {position.shown}
            </AppText>
          </AccessibleGroup>
        ) : (
          <Row
            icon={LocateOff}
            title="Distance unknown"
            detail="Waiting for your location"
          />
        )}
      </Card>
      <Card>
        {category && (
          <Row
            icon={CATEGORY_DETAILS[category].icon}
            title="Category"
            detail={joinClauses(CATEGORY_DETAILS[category].label, place.kind)}
          />
        )}
        <Row
          icon={MapPin}
          title="Address"
          detail={place.address || 'Not on the map'}
        />
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  position: { alignItems: 'center', gap: SPACING.l, padding: SPACING.xl },
});
