import { detectCrisisLanguage, MAX_NOTE_LENGTH, type Entry } from '@sotto/shared';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import {
  announceMessage,
  Button,
  CharacterCounter,
  LIST_CONTENT_STYLE,
  Screen,
  TextField,
} from '@/components';
import { CrisisNotice } from '@/features/safety';
import { useRecordMutation, useRuntime } from '@/runtime';
import { SPACING } from '@/theme';
import { AudioPlayback } from './AudioPlayback';
import { saveEntryText } from './entry-changes';
import { EntryCaption } from './EntryCaption';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface EntryEditorProps {
  entry: Entry;
  header: ReactNode;
}

/** The entry as a page that can be read and edited in place. */
export function EntryEditor({ entry, header }: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<TextInput>(null);
  const text = editedText ?? entry.text;
  const hasChanges = text.trim() !== entry.text.trim();
  // A transcript or an import can be longer than a note, and must stay editable.
  const maxLength = entry.text.length + MAX_NOTE_LENGTH;

  const saveMutation = useRecordMutation(async () => {
    await saveEntryText(runtime, entry, text.trim());
    Keyboard.dismiss();
    runtime.services.system.playHaptic('success');
    announceMessage(t('entries.saved'));
  });

  // From search, the way back does not pass the day's own notice.
  const hasCrisisNotice = saveMutation.isSuccess && !isFocused && detectCrisisLanguage(entry.text);

  const footer = (
    <>
      <CharacterCounter length={text.length} maxLength={maxLength} />
      {isFocused || hasChanges ? (
        <Button
          label={t('entries.saveChanges')}
          isDisabled={!hasChanges || text.trim() === '' || text.length > maxLength}
          onPress={() => saveMutation.mutate()}
        />
      ) : (
        <Button
          label={t('entries.edit')}
          icon={PenLine}
          variant="secondary"
          onPress={() => fieldRef.current?.focus()}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={[LIST_CONTENT_STYLE, styles.page]}>
        {hasCrisisNotice && <CrisisNotice />}
        <EntryCaption entry={entry} detail={entry.editedAt && t('entries.edited')} />
        {entry.audioPath && (
          <AudioPlayback fileName={entry.audioPath} durationSeconds={entry.durationSeconds} />
        )}
        <TextField
          ref={fieldRef}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          label={t('entries.textLabel')}
          placeholder={t('entries.notePlaceholder')}
          variant="page"
          multiline
          autoFocus={entry.text === ''}
          value={text}
          onChangeText={setEditedText}
          style={styles.field}
        />
      </View>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACING.md, paddingBottom: 0 },
  field: { flex: 1 },
});
