// The wearables that a scan found, or what to do when there are none.
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Banner } from '../../components/Notice';
import { Row } from '../../components/Row';
import { EmptyState, LoadingState } from '../../components/StateViews';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import type { Discovery } from '../../stores/wearable';
import {
  DISCOVERY_FAILURES,
  getAdvertisedName,
  PAIRING_INSTRUCTION,
} from '../../wearable/wording';
import { useBluetoothProblem } from './useBluetoothProblem';

const FAILURES_BY_STATUS: Partial<Record<Discovery['status'], string>> =
  DISCOVERY_FAILURES;

export function NearbyWearables(): ReactElement {
  const { wearable } = useRuntime();
  const { status, advertisements } = useAppStore(
    'wearable',
    state => state.discovery
  );
  const bluetoothProblem = useBluetoothProblem();
  const failure = bluetoothProblem ? undefined : FAILURES_BY_STATUS[status];

  if (status === 'scanning' && advertisements.length === 0) {
    return <LoadingState label="Looking for your wearable" />;
  }
  return (
    <>
      {failure !== undefined && <Banner icon={TriangleAlert} text={failure} />}
      {advertisements.length === 0 ? (
        <EmptyState
          icon={Radio}
          title="Add a shoulder wearable"
          message="It gives directions from the way you face, with the phone in your pocket, and warns of objects near you. Switch it on, then choose Scan."
        />
      ) : (
        <Card title="Nearby">
          {advertisements.map(advertisement => (
            <Row
              key={advertisement.deviceId}
              icon={Radio}
              title={`Pair ${getAdvertisedName(advertisement)}`}
              hint="Connects this wearable to the phone"
              onPress={() => wearable.pairDevice(advertisement.deviceId)}
            />
          ))}
        </Card>
      )}
      {status === 'pairing' && <LoadingState label={PAIRING_INSTRUCTION} />}
    </>
  );
}
