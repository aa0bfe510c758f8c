import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, MenuButton, useDisclosure } from '@/components';

export function ThreadMenu({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();

  return (
    <>
      <MenuButton
        items={[
          {
            label: t('ask.clear.action'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmation.open,
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        icon={Trash}
        title={t('ask.clear.title')}
        message={t('ask.clear.message')}
        confirmLabel={t('ask.clear.confirm')}
        onConfirm={onClear}
        isDestructive
      />
    </>
  );
}
