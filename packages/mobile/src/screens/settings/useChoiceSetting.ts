// Returns one list setting with its options, current value and setter.
import type { Choice } from '../../components/ChoiceRows';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import type { ChoiceSettingName } from '../../navigation/screenParams';
import type { Appearance } from '../../stores/settings';
import { CHOICE_SETTINGS, type ChoiceValues } from './choiceSettings';

type ChoiceValue = ChoiceValues[ChoiceSettingName];

interface BoundChoiceSetting {
  title: string;
  explanation: string;
  choices: Choice<ChoiceValue>[];
  value: ChoiceValue;
  setValue: (value: ChoiceValue) => void;
}

export function useChoiceSetting(name: ChoiceSettingName): BoundChoiceSetting {
  const { settings } = useRuntime();
  const values = useAppStore('settings', state => ({
    ...state.settings,
    appearance: state.appearance,
  }));
  const { title, explanation, listChoices } = CHOICE_SETTINGS[name];
  return {
    title,
    explanation,
    choices: listChoices(values),
    value: values[name],
    setValue: value => {
      if (name === 'appearance') settings.setAppearance(value as Appearance);
      else settings.updateSettings({ [name]: value });
    },
  };
}
