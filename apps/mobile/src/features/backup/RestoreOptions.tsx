import FileBraces from 'lucide-react-native/icons/file-braces';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FactRow,
  GroupTitle,
  NavigationBar,
  PageTitle,
  RowGroup,
  ScrollScreen,
} from '@/components';
import { FoundBackupCard } from './FoundBackupCard';
import { useHasUnrestoredBackup } from './use-backup-queries';

interface RestoreOptionsProps {
  isPicking: boolean;
  onPickFile: () => void;
  onRestoreBackup: () => void;
}

export function RestoreOptions(props: RestoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const hasUnrestoredBackup = useHasUnrestoredBackup();

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <Button
          label={t('backup.restore.pickFile')}
          icon={FolderOpen}
          variant={hasUnrestoredBackup ? 'secondary' : 'primary'}
          isBusy={props.isPicking}
          onPress={props.onPickFile}
        />
      }
    >
      <PageTitle title={t('backup.restore.title')} subtitle={t('backup.restore.explanation')} />
      {hasUnrestoredBackup && <FoundBackupCard onRestore={props.onRestoreBackup} />}
      <GroupTitle title={t('backup.restore.filesTitle')} />
      <RowGroup>
        <FactRow
          icon={FileBraces}
          label={t('backup.restore.sottoLabel')}
          description={t('backup.restore.sottoDescription')}
        />
        <FactRow
          icon={NotebookPen}
          label={t('backup.restore.dayOneLabel')}
          description={t('backup.restore.dayOneDescription')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
