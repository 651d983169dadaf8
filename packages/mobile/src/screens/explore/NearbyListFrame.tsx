// The frame of both Explore screens: the gate, and for a `scope`, its list of places.
import {
  abbreviateDistance,
  describeCount,
  describeDistance,
  getCompassPoint,
  joinClauses,
  joinSentences,
} from '@noonward/shared';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { AccessibleGroup } from '../../components/AccessibleGroup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListFrame } from '../../components/ListFrame';
import { Banner } from '../../components/Notice';
import { PlaceRow } from '../../components/PlaceRow';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { RequestStatus } from '../../components/RequestStatus';
import { EmptyState } from '../../components/StateViews';
import { getExploreAccess } from '../../explore/access';
import type { NearbyList, NearbyScope } from '../../explore/nearbyPlaces';
import { describeNearbyPlace } from '../../explore/placeWording';
import { useAppStore } from '../../hooks/useAppStore';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useViewpoint } from '../../hooks/useViewpoint';
import { AccessExplanation, AccountButtons } from './ExploreGate';
import { NoHeadingState } from './NoHeadingState';
import { useNearbyList } from './useNearbyList';

interface NearbyListFrameProps {
  title: string;
  hasBack?: boolean;
  scope: NearbyScope | null;
  children?: ReactNode;
}

// The directions are worded at the press, so a longer reading would go stale.
const READ_ALOUD_COUNT = 5;

function ListSummary({
  list: { places, radiusM, headingDeg },
}: {
  list: NearbyList;
}): ReactElement {
  const { units } = useSettings();
  const facing = headingDeg !== null && `facing ${getCompassPoint(headingDeg)}`;
  if (places.length === 0) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={joinClauses(
          `Nothing found within ${describeDistance(radiusM, units)}`,
          facing
        )}
        message={joinSentences(
          facing && 'Turn and refresh to look another way',
          'You can widen the Explore radius in Settings'
        )}
        hasAutoFocus
      />
    );
  }
  const summarizeList = (radius: string): string =>
    joinClauses(
      `${describeCount(places.length, 'place')} within ${radius}`,
      facing
    );
  return (
    <AccessibleGroup label={summarizeList(describeDistance(radiusM, units))}>
      <AppText color="secondaryText">
        {summarizeList(abbreviateDistance(radiusM, units))}
      </AppText>
    </AccessibleGroup>
  );
}

export function NearbyListFrame({
  scope,
  children,
  ...frameProps
}: NearbyListFrameProps): ReactElement {
  const navigation = useScreenNavigation();
  const settings = useSettings();
  const access = useAppStore('account', getExploreAccess);
  const hasList = access === 'active' && scope !== null;
  // The sensors run before a list is asked for, so that it need not wait for a fix.
  const viewpoint = useViewpoint(access === 'active');
  const request = useNearbyList(hasList ? scope : null);
  const list = request.status === 'success' ? request.data : null;
  const places = list?.places ?? [];

  const listButtons = list && (
    <ButtonRow>
      {viewpoint && places.length > 0 && (
        <ReadAloudButton
          label="Read nearest"
          hint="Speaks the first five places"
          getTexts={() =>
            places
              .slice(0, READ_ALOUD_COUNT)
              .map(place =>
                joinSentences(describeNearbyPlace(place, viewpoint, settings))
              )
          }
        />
      )}
      <Button
        variant="secondary"
        icon={RefreshCw}
        label="Refresh"
        hint="Lists places again from where you now stand and face"
        onPress={request.retry}
      />
    </ButtonRow>
  );

  return (
    <ListFrame
      {...frameProps}
      footer={
        access === 'guest' || access === 'signInRequired' ? (
          <AccountButtons />
        ) : (
          listButtons
        )
      }
      items={places}
      getKey={place => place.id}
      renderItem={(place, index) => (
        <PlaceRow
          place={place}
          detail={place.kind === place.name ? undefined : place.kind}
          viewpoint={viewpoint}
          hint="Shows the details, Go and Save"
          hasAutoFocus={index === 0 && !list?.isLocationUncertain}
          onPress={() => navigation.navigate('PlaceDetail', { place })}
        />
      )}
    >
      {children}
      <AccessExplanation />
      {list?.isLocationUncertain && (
        <Banner
          icon={LocateOff}
          text="Location uncertain. These distances and directions may be wrong."
          hasAutoFocus
        />
      )}
      {hasList && (
        <RequestStatus
          request={request}
          loadingLabel="Finding places"
          failureTitle="Places could not be loaded"
        />
      )}
      {hasList &&
        request.status === 'success' &&
        (list ? (
          <ListSummary list={list} />
        ) : (
          <NoHeadingState onHeading={request.retry} />
        ))}
    </ListFrame>
  );
}
