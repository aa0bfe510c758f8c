import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Callout,
  ConfirmationSheet,
  presentToast,
  Text,
  useDisclosure,
  useNavigateBack,
} from '@/components';
import { useRuntime } from '@/runtime';
import { SPACING } from '@/theme';
import { discardBackup } from './backup-sync';

export function FoundBackupCard({ onRestore }: { onRestore: () => void }): ReactElement {
  const navigateBack = useNavigateBack();
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmation = useDisclosure();
  const discard = useMutation({
    mutationFn: () => discardBackup(runtime),
    onSuccess: navigateBack,
    onError: () => presentToast(t('errors.saveFailed')),
  });

  return (
    <Callout icon={ArchiveRestore} tone="accent" title={t('backup.found.overline')}>
      <Text variant="bodySerif">{t('backup.found.cardMessage')}</Text>
      <View style={styles.actions}>
        <Button label={t('backup.found.restore')} onPress={onRestore} />
        <Button
          label={t('backup.found.discard')}
          variant="plain"
          isCompact
          onPress={confirmation.open}
        />
      </View>
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        icon={Trash}
        title={t('backup.found.discardTitle')}
        message={t('backup.found.discardMessage')}
        confirmLabel={t('backup.found.discardConfirm')}
        isDestructive
        onConfirm={() => discard.mutate()}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
