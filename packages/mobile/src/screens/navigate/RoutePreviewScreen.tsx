// The route to a place before setting off: its totals, what to know, and each step.
import { getStepListing, type Place, type Route } from '@noonward/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListFrame } from '../../components/ListFrame';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { RequestStatus } from '../../components/RequestStatus';
import { SavePlaceButton } from '../../components/SavePlaceButton';
import { useForegroundSensors } from '../../hooks/useForegroundSensors';
import { useRequest, type RequestResult } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/screenParams';
import { locateWalker } from '../../position/locateWalker';
import { RouteOverview } from './RouteOverview';
import { StepRow } from './StepRow';

function useRouteRequest(place: Place): RequestResult<Route> {
  const runtime = useRuntime();
  const { avoidStairs } = useSettings();
  useForegroundSensors();
  return useRequest(
    useCallback(async () => {
      const from = await locateWalker(runtime);
      return runtime.maps.route({ from, to: place, avoidStairs });
    }, [avoidStairs, place, runtime])
  );
}

export function RoutePreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'RoutePreview'>): ReactElement {
  const { place } = params;
  const { devices, guidance, stores } = useRuntime();
  const settings = useSettings();
  const request = useRouteRequest(place);
  const route = request.status === 'success' ? request.data : null;

  async function startWalk(newRoute: Route): Promise<void> {
    const { session } = stores.guidance.getState();
    if (session) {
      const isConfirmed = await devices.dialogs.confirmAction({
        title: 'Start a new walk?',
        message: `This ends guidance to ${session.place.name}.`,
        confirmLabel: 'Start new walk',
        cancelLabel: 'Cancel',
        isDestructive: false,
      });
      if (!isConfirmed) return;
      navigation.navigate('Guidance');
    }
    guidance.startGuidance(place, newRoute);
  }

  const footer = request.status !== 'loading' && (
    <>
      <ButtonRow>
        {route && (
          <ReadAloudButton
            label="Read all steps"
            hint="Speaks each step of the route"
            getTexts={() =>
              route.steps.map(step => getStepListing(step, settings).spoken)
            }
          />
        )}
        <SavePlaceButton place={place} />
      </ButtonRow>
      {route && (
        <Button
          icon={Navigation}
          label="Start"
          hint={`Starts spoken guidance to ${place.name}`}
          onPress={() => void startWalk(route)}
        />
      )}
    </>
  );

  return (
    <ListFrame
      title={place.name}
      hasBack
      footer={footer}
      items={route?.steps ?? []}
      getKey={step => String(step.index)}
      renderItem={step => <StepRow step={step} />}
    >
      <RequestStatus
        request={request}
        loadingLabel="Finding a route"
        failureTitle="No route"
      />
      {route && <RouteOverview route={route} />}
    </ListFrame>
  );
}
