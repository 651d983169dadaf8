// Stands in for the app's page in the system settings.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/devices/system';
import {
  changePermissionInSettings,
  type PhoneStore,
} from '../devices/phoneState';
import { SelectField } from './fields';

const STATUSES: PermissionStatus[] = ['granted', 'denied', 'undetermined'];
const PERMISSION_FIELDS: {
  name: PermissionName;
  label: string;
  options: PermissionStatus[];
}[] = [
  {
    name: 'location',
    label: 'Location permission',
    options: [...STATUSES, 'approximate'],
  },
  { name: 'microphone', label: 'Microphone permission', options: STATUSES },
  { name: 'bluetooth', label: 'Bluetooth permission', options: STATUSES },
];

interface PermissionControlsProps {
  store: PhoneStore;
}

export function PermissionControls({
  store,
}: PermissionControlsProps): ReactElement {
  const { permissions, openedSettings } = useStore(store);
  return (
    <fieldset>
      <legend>Permissions</legend>
      {PERMISSION_FIELDS.map(({ name, label, options }) => (
        <SelectField
          key={name}
          label={label}
          options={options}
          value={permissions[name]}
          onChange={status => changePermissionInSettings(store, name, status)}
        />
      ))}
      {openedSettings && (
        <p>A phone would now show its {openedSettings} settings.</p>
      )}
    </fieldset>
  );
}
