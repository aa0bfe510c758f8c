import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  PressableRow,
  Banner,
  GroupTitle,
  NavigationBar,
  PageTitle,
  RowGroup,
  ScrollScreen,
} from '@/components';
import { BackupSettings } from './BackupSettings';
import { ExportButton } from './ExportButton';
import { useDiaryCounts } from './use-backup-queries';

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const recordingCount = useDiaryCounts().data?.recordings ?? 0;

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        overline={t('backup.title')}
        title={t('backup.export.title')}
        subtitle={t('backup.export.explanation')}
      />
      {recordingCount > 0 && (
        <Banner
          icon={Mic}
          tone="accent"
          message={t('backup.export.recordingsLeftOut', { count: recordingCount })}
        />
      )}
      <ExportButton label={t('backup.export.action')} />

      <GroupTitle title={t('backup.file.title')} />
      <BackupSettings />

      <GroupTitle title={t('backup.manageTitle')} />
      <RowGroup>
        <PressableRow
          icon={FolderOpen}
          label={t('backup.restore.title')}
          description={t('backup.restore.rowDescription')}
          onPress={() => router.navigate('/restore')}
        />
        <PressableRow
          icon={Trash}
          label={t('backup.wipe.title')}
          isDestructive
          onPress={() => router.navigate('/settings/delete')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
