// Shows the state of a firmware update. The updater speaks each change itself.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { EmptyState, LoadingState } from '../../components/StateViews';
import type { FirmwareUpdate } from '../../stores/wearable';
import { UPDATE_PAUSES } from '../../wearable/firmware/updateWording';

interface UpdateStatusProps {
  update: FirmwareUpdate;
}

const PROGRESS_LABEL = 'Update progress';

export function UpdateStatus({ update }: UpdateStatusProps): ReactElement {
  switch (update.status) {
    case 'idle':
    case 'checking':
      return <LoadingState label="Checking for an update" />;
    case 'downloading':
      return <LoadingState label="Downloading the update" />;
    case 'restarting':
      return <LoadingState label="The wearable is restarting" />;
    case 'upToDate':
      return <EmptyState icon={CircleCheck} title="Firmware is up to date" />;
    case 'installed':
      return (
        <EmptyState icon={CircleCheck} title={`Updated to ${update.version}`} />
      );
    case 'cancelled':
      return (
        <EmptyState
          icon={Download}
          title="Update cancelled"
          message="The wearable keeps its current firmware."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          title="Not updated"
          message={update.message}
        />
      );
    case 'available':
      return (
        <EmptyState
          icon={Download}
          title={`Firmware ${update.release.version} is available`}
          message="The wearable restarts at the end, with no object alerts until it is back. Install it somewhere safe."
        />
      );
    case 'uploading':
      return (
        <>
          <EmptyState
            icon={Download}
            title="Updating"
            message="Keep the wearable on and near the phone. You can leave this screen."
          />
          <ProgressBar label={PROGRESS_LABEL} percent={update.percent} />
        </>
      );
    case 'paused':
      return (
        <>
          <EmptyState
            icon={CirclePause}
            title="Paused"
            message={UPDATE_PAUSES[update.blocker]}
          />
          <ProgressBar label={PROGRESS_LABEL} percent={update.percent} />
        </>
      );
  }
}
