import { MAX_NOTE_LENGTH } from '@sotto/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { announceMessage, Button, CharacterCounter, Text, TextField } from '@/components';
import { useProfile, useRecordMutation, useRuntime } from '@/runtime';
import { replaceDraftWithEntry, saveDraft } from '@/storage/draft';
import { SPACING } from '@/theme';
import { createTextEntry } from './entry-changes';

export const DRAFT_QUERY_KEY = ['draft'];

// The field scrolls inside this share of the window, so that Save stays above the keyboard.
const FIELD_HEIGHT_FRACTION = 0.25;

interface NoteFormProps {
  initialText: string;
  onSaved: () => void;
}

export function NoteForm({ initialText, onSaved }: NoteFormProps): ReactElement {
  const { t } = useTranslation();
  const { services, store, queryClient } = useRuntime();
  const { lang } = useProfile();
  const { height: windowHeight } = useWindowDimensions();
  const { control } = useForm({ defaultValues: { text: initialText } });
  const { value: text, onChange } = useController({ control, name: 'text' }).field;
  // One id for the life of the form, so that a double tap on Save makes one entry.
  const [entryId] = useState(services.system.createId);

  // A failed draft is not reported at every keystroke; the failure shows when the note is saved.
  const draftMutation = useMutation({ mutationFn: (draft: string) => saveDraft(store, draft) });
  const saveMutation = useRecordMutation(async () => {
    await replaceDraftWithEntry(store, createTextEntry(entryId, text.trim(), lang));
    queryClient.setQueryData(DRAFT_QUERY_KEY, '');
    services.system.playHaptic('success');
    announceMessage(t('entries.saved'));
    onSaved();
  });

  function handleChangeText(nextText: string): void {
    // A keyboard can commit its last word as it closes, which must not bring the draft back.
    if (saveMutation.isPending || saveMutation.isSuccess) return;
    onChange(nextText);
    queryClient.setQueryData(DRAFT_QUERY_KEY, nextText);
    draftMutation.mutate(nextText);
  }

  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text variant="headline" role="heading">
            {t('entries.noteTitle')}
          </Text>
          <CharacterCounter length={text.length} maxLength={MAX_NOTE_LENGTH} />
        </View>
        <Button
          label={t('common.save')}
          isCompact
          isDisabled={text.trim() === '' || text.length > MAX_NOTE_LENGTH}
          onPress={() => saveMutation.mutate()}
        />
      </View>
      <TextField
        label={t('entries.noteLabel')}
        placeholder={t('entries.notePlaceholder')}
        variant="page"
        multiline
        autoFocus
        value={text}
        onChangeText={handleChangeText}
        style={{ height: windowHeight * FIELD_HEIGHT_FRACTION }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
