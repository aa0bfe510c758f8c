import { shortenText, type Entry } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';
import { EntryCaption } from './EntryCaption';
import { useEntryLink } from './use-entry-link';

const PREVIEW_LENGTH = 220;
const PREVIEW_LINE_COUNT = 6;

/** A ready entry. A long one is collapsed, and opens whole on its own screen. */
export function EntryCard({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const firstLines = entry.text.split('\n', PREVIEW_LINE_COUNT).join('\n');
  const preview = shortenText(firstLines, PREVIEW_LENGTH);

  return (
    <Card action={useEntryLink(entry, preview)}>
      <EntryCaption entry={entry} />
      <Text variant="bodySerif">{preview}</Text>
      {preview !== entry.text && (
        <Text variant="labelSmall" color="accentText">
          {t('entries.readAll')}
        </Text>
      )}
    </Card>
  );
}
