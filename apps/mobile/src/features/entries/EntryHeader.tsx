import type { Entry } from '@sotto/shared';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconButton, NavigationBar, useDisclosure } from '@/components';
import { capitalizeDate, useDateFormat } from '@/i18n';
import { useCurrentDayKey } from '@/runtime';

interface EntryHeaderProps {
  entry: Entry;
  onDelete: () => void;
}

export function EntryHeader({ entry, onDelete }: EntryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const date = useDateFormat().formatDay(entry.dayKey, 'weekdayDayMonth', useCurrentDayKey());
  const confirmation = useDisclosure();

  return (
    <>
      <NavigationBar
        title={capitalizeDate(date)}
        trailing={
          <IconButton label={t('entries.deleteAction')} icon={Trash} onPress={confirmation.open} />
        }
      />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        icon={Trash}
        title={t('entries.deleteTitle')}
        message={t('entries.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={onDelete}
      />
    </>
  );
}
