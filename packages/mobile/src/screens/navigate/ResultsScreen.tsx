// The places that match a search, best first.
import {
  describeCount,
  getAddressDetail,
  joinClauses,
  joinSentences,
  type Place,
} from '@noonward/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListFrame } from '../../components/ListFrame';
import { PlaceRow } from '../../components/PlaceRow';
import { RequestStatus } from '../../components/RequestStatus';
import { EmptyState } from '../../components/StateViews';
import {
  describeRelativePosition,
  getDistinctKind,
} from '../../explore/placeWording';
import { getCurrentViewpoint } from '../../explore/viewpoint';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useViewpoint } from '../../hooks/useViewpoint';
import { useVoiceFallback } from '../../hooks/useVoiceFallback';
import type { ScreenProps } from '../../navigation/screenParams';
import { searchPlaces } from '../../search/searchPlaces';
import type { Stores } from '../../stores';

const NO_MATCH_MESSAGE = 'No places found, try another name';

function getPlaceDetail(place: Place): string {
  return joinClauses(getDistinctKind(place), getAddressDetail(place));
}

function summarizeMatches(places: Place[], stores: Stores): string {
  if (places.length === 0) return joinSentences(NO_MATCH_MESSAGE);
  const [best] = places;
  const viewpoint = getCurrentViewpoint(stores.position.getState());
  const { settings } = stores.settings.getState();
  return joinSentences(
    `${describeCount(places.length, 'place')} found`,
    joinClauses(
      best.name,
      getPlaceDetail(best),
      viewpoint && describeRelativePosition(best, viewpoint, settings).spoken
    )
  );
}

export function ResultsScreen({
  navigation,
  route,
}: ScreenProps<'Results'>): ReactElement {
  const { text, isDictated } = route.params;
  const runtime = useRuntime();
  const viewpoint = useViewpoint();
  const request = useRequest(
    useCallback(async () => {
      const places = await searchPlaces(runtime, text);
      return { places, summary: summarizeMatches(places, runtime.stores) };
    }, [runtime, text])
  );
  const matches = request.status === 'success' ? request.data : null;
  const places = matches?.places ?? [];
  useVoiceFallback(isDictated && matches ? matches.summary : null);

  function choosePlace(place: Place): void {
    runtime.places.recordDestination(place, false);
    navigation.navigate('RoutePreview', { place });
  }

  return (
    <ListFrame
      title="Results"
      hasBack
      items={places}
      getKey={place => place.id}
      renderItem={(place, index) => (
        <PlaceRow
          place={place}
          detail={getPlaceDetail(place)}
          viewpoint={viewpoint}
          hint="Opens the route preview"
          hasAutoFocus={index === 0}
          onPress={() => choosePlace(place)}
        />
      )}
    >
      <RequestStatus
        request={request}
        loadingLabel="Searching"
        failureTitle="Search did not work"
      />
      {matches?.places.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={NO_MATCH_MESSAGE}
          message={`Nothing on the map matches “${text}”.`}
          hasAutoFocus
        />
      )}
      {places.length > 0 && (
        <AppText color="secondaryText">{`${describeCount(places.length, 'place')} for “${text}”`}</AppText>
      )}
    </ListFrame>
  );
}
