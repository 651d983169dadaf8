// A place in a list, with its distance and direction once the walker is located.
import { joinClauses, type Place } from '@noonward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { describeRelativePosition } from '../explore/placeWording';
import type { Viewpoint } from '../explore/viewpoint';
import { useSettings } from '../hooks/useSettings';
import { DirectionDial } from './DirectionDial';
import { IconCircle } from './Icon';
import { Row } from './Row';

interface PlaceRowProps {
  place: Place;
  detail?: string;
  viewpoint: Viewpoint | null;
  hint: string;
  hasAutoFocus: boolean;
  onPress: () => void;
}

export function PlaceRow({
  place,
  viewpoint,
  ...rowProps
}: PlaceRowProps): ReactElement {
  const settings = useSettings();
  const position =
    viewpoint && describeRelativePosition(place, viewpoint, settings);
  return (
    <Row
      {...rowProps}
      title={place.name}
      emphasis={position?.shown}
      spokenLabel={joinClauses(place.name, rowProps.detail, position?.spoken)}
      leading={
        position ? (
          <DirectionDial angleDeg={position.angleDeg} />
        ) : (
          <IconCircle icon={MapPin} />
        )
      }
    />
  );
}
