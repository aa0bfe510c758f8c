import { CREDIT_COSTS, MAX_QUESTION_LENGTH } from '@sotto/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterCounter, IconButton, Text, TextField } from '@/components';
import { useHasTrialEnded } from '@/features/credits';
import { SPACING } from '@/theme';

const MAX_FIELD_HEIGHT = 132;

interface QuestionBoxProps {
  isWaiting: boolean;
  /** The text stays in the box until `clearText` is called. */
  onSubmit: (text: string, clearText: () => void) => void;
}

export function QuestionBox({ isWaiting, onSubmit }: QuestionBoxProps): ReactElement {
  const { t } = useTranslation();
  const hasTrialEnded = useHasTrialEnded();
  const [text, setText] = useState('');
  const question = text.trim();
  const canSubmit = !isWaiting && question !== '' && question.length <= MAX_QUESTION_LENGTH;

  function handleSubmit(): void {
    if (canSubmit) onSubmit(question, () => setText(''));
  }

  return (
    <>
      <CharacterCounter length={question.length} maxLength={MAX_QUESTION_LENGTH} />
      <View style={styles.row}>
        <TextField
          label={t('ask.questionLabel')}
          placeholder={t('ask.placeholder')}
          variant="pill"
          value={text}
          onChangeText={setText}
          multiline
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={handleSubmit}
          style={styles.field}
        />
        <IconButton
          label={t('ask.send')}
          icon={ArrowUp}
          variant="primary"
          isDisabled={!canSubmit}
          onPress={handleSubmit}
        />
      </View>
      {hasTrialEnded && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('ask.cost', { count: CREDIT_COSTS.ask })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1, maxHeight: MAX_FIELD_HEIGHT },
});
