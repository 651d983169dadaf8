// Changes the label of a saved place.
import { savedPlaceUpdateSchema } from '@noonward/shared';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import type { Confirmation } from '../../devices/system';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpokenForm } from '../../hooks/useSpokenForm';
import type { ScreenProps } from '../../navigation/screenParams';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard the new name?',
  message: 'The place will keep its old name.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep Editing',
  isDestructive: true,
};

export function RenamePlaceScreen({
  navigation,
  route,
}: ScreenProps<'RenamePlace'>): ReactElement {
  const { devices, places } = useRuntime();
  const { control, formState, submitForm } = useSpokenForm({
    schema: savedPlaceUpdateSchema,
    defaultValues: { label: route.params.label },
    onSubmit: ({ label }) => places.renamePlace(route.params.id, label),
  });
  const { isDirty, isSubmitSuccessful } = formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => {
    void devices.dialogs
      .confirmAction(DISCARD_CONFIRMATION)
      .then(isConfirmed => {
        if (isConfirmed) navigation.dispatch(data.action);
      });
  });

  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  return (
    <ScreenFrame title="Rename" hasBack>
      <FormField
        control={control}
        name="label"
        label="Name"
        hint="Enter what you call this place, such as Home"
        autoCapitalize="sentences"
        autoComplete="off"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Save" hint="Saves the new name" onPress={submitForm} />
    </ScreenFrame>
  );
}
