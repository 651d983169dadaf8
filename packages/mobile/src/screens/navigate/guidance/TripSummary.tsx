// The destination, with the distance and time left.
import type { ReactElement } from 'react';
import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSettings } from '../../../hooks/useSettings';
import { getTripDisplay } from './guidanceDisplay';

export function TripSummary({
  isCentered,
}: {
  isCentered?: boolean;
}): ReactElement | null {
  const settings = useSettings();
  const trip = useAppStore(
    'guidance',
    ({ session }) => session && getTripDisplay(session, settings)
  );
  return (
    trip && (
      <AccessibleGroup label={trip.label}>
        <AppText color="secondaryText" isCentered={isCentered}>
          {trip.text}
        </AppText>
      </AccessibleGroup>
    )
  );
}
