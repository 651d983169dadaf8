// The firmware update: the result of the check, then the install's progress.
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStore } from '../../hooks/useAppStore';
import { UpdateButton } from './UpdateButton';
import { UpdateStatus } from './UpdateStatus';

export function FirmwareUpdateScreen(): ReactElement {
  const update = useAppStore('wearable', state => state.firmwareUpdate);
  const identity = useAppStore('wearable', state => state.pairing?.identity);

  return (
    <ScreenFrame
      title="Firmware update"
      hasBack
      footer={<UpdateButton update={update} />}
    >
      <UpdateStatus update={update} />
      {identity && (
        <Card>
          <Row title="Installed version" value={identity.firmware} />
          <Row title="Serial number" value={identity.serial} />
        </Card>
      )}
    </ScreenFrame>
  );
}
