// The search field and the microphone button.
import { geocodeRequestSchema } from '@noonward/shared';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { InputBox } from '../../components/InputBox';
import { Notice } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenParams } from '../../navigation/screenParams';
import { SPACING } from '../../theme/tokens';
import { VoiceSearchButton } from './VoiceSearchButton';

interface SearchFormProps {
  onSearch: (search: ScreenParams['Results']) => void;
}

export function SearchForm({ onSearch }: SearchFormProps): ReactElement {
  const { speech } = useRuntime();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function reportProblem(message: string): void {
    setProblem(message);
    void speech.enqueueSpeech({
      text: message,
      priority: 'requested',
      key: 'searchProblem',
    });
  }

  function changeText(newText: string): void {
    setText(newText);
    setProblem(null);
  }

  function submitText(searchText: string, isDictated: boolean): void {
    changeText(searchText);
    const result = geocodeRequestSchema.shape.text.safeParse(searchText);
    if (result.success) onSearch({ text: result.data, isDictated });
    else reportProblem(result.error.issues[0].message);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <InputBox
            label="Search for a place"
            hint="Type a name, an address or a kind of place"
            placeholder={isLargeText ? 'Search' : 'Search for a place'}
            leading={
              !isLargeText && <Icon icon={Search} color="secondaryText" />
            }
            value={text}
            onChangeText={changeText}
            onSubmitEditing={() => submitText(text, false)}
            returnKeyType="search"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
        <VoiceSearchButton
          onText={heardText => submitText(heardText, true)}
          onProblem={reportProblem}
        />
      </View>
      {problem !== null && <Notice icon={Info} text={problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.m },
  field: { flex: 1 },
});
