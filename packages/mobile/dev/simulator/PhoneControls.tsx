// Controls for the simulated phone's conditions.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPhone } from '../devices/simulatedPhone';
import { CheckboxField, SelectField } from './fields';

const FONT_SCALES = [1, 1.3, 1.5, 2];
const SCREEN_READERS = ['none', 'voiceOver', 'talkBack'] as const;
const SCREEN_READER_LABELS = {
  none: 'Off',
  voiceOver: 'VoiceOver',
  talkBack: 'TalkBack',
};

interface PhoneControlsProps {
  phone: SimulatedPhone;
}

export function PhoneControls({
  phone: { store, notificationActions },
}: PhoneControlsProps): ReactElement {
  const state = useStore(store);
  return (
    <fieldset>
      <legend>Handset</legend>
      <CheckboxField
        label="Offline"
        value={!state.isOnline}
        onChange={isOffline => store.setState({ isOnline: !isOffline })}
      />
      <CheckboxField
        label="In pocket"
        value={state.isInPocket}
        onChange={isInPocket => store.setState({ isInPocket })}
      />
      <CheckboxField
        label="On a call"
        value={state.isInCall}
        onChange={isInCall => store.setState({ isInCall })}
      />
      <CheckboxField
        label="Compass calibrated"
        value={state.isCompassCalibrated}
        onChange={isCompassCalibrated =>
          store.setState({ isCompassCalibrated })
        }
      />
      <SelectField
        label="Text size"
        options={FONT_SCALES}
        formatOption={scale => `${scale * 100}%`}
        value={state.fontScale}
        onChange={fontScale => store.setState({ fontScale })}
      />
      <CheckboxField
        label="Small screen"
        value={state.isSmallScreen}
        onChange={isSmallScreen => store.setState({ isSmallScreen })}
      />
      <SelectField
        label="Screen reader"
        options={SCREEN_READERS}
        formatOption={kind => SCREEN_READER_LABELS[kind]}
        value={state.screenReader}
        onChange={screenReader => store.setState({ screenReader })}
      />
      <label>
        Microphone hears
        <input
          value={state.microphoneText}
          onChange={event =>
            store.setState({ microphoneText: event.target.value })
          }
        />
      </label>
      {state.notification && <p>Notification: {state.notification.title}</p>}
      {state.notification?.actions.map(action => (
        <button key={action} onClick={() => notificationActions.emit(action)}>
          Lock screen: {action}
        </button>
      ))}
    </fieldset>
  );
}
