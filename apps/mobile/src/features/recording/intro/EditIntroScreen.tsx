import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmationSheet,
  IconButton,
  NavigationBar,
  ScrollScreen,
  useDisclosure,
} from '@/components';
import { useRecordMutation, useRuntime } from '@/runtime';
import { removeIntro } from '../recording-lifecycle';
import { IntroPanel } from './IntroPanel';
import { useIntro } from './use-intro';

export function EditIntroScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmation = useDisclosure();
  const removeMutation = useRecordMutation(() => removeIntro(runtime));
  const removeButton = useIntro().hasIntro && (
    <IconButton label={t('recording.intro.remove')} icon={Trash} onPress={confirmation.open} />
  );

  return (
    <ScrollScreen header={<NavigationBar trailing={removeButton} />}>
      <IntroPanel />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        icon={Trash}
        title={t('recording.intro.removeTitle')}
        message={t('recording.intro.removeMessage')}
        confirmLabel={t('recording.intro.remove')}
        isDestructive
        onConfirm={() => removeMutation.mutate()}
      />
    </ScrollScreen>
  );
}
