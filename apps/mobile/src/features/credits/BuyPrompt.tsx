import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Message, Sheet, TextLink, useAnnouncement } from '@/components';
import type { PaidOperation, Shortfall } from './paid-call-prompts';

export interface BuyPromptState {
  isOpen: boolean;
  operation: PaidOperation;
  shortfall: Shortfall;
}

export function BuyPrompt(props: BuyPromptState & { onClose: () => void }): ReactElement {
  const { isOpen, operation, shortfall, onClose } = props;
  const { requiredCredits, credits } = shortfall;
  const { t } = useTranslation();
  const title = t('credits.prompt.title', { count: requiredCredits - credits });
  useAnnouncement(isOpen ? title : null);

  function openRoute(path: string): void {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Message
        title={title}
        message={t(`credits.prompt.${operation}`, { count: requiredCredits, balance: credits })}
      >
        <Button label={t('credits.buy')} onPress={() => openRoute('/credits')} />
        <Button label={t('common.notNow')} variant="secondary" onPress={onClose} />
        <TextLink label={t('safety.helpLink')} onPress={() => openRoute('/help')} />
      </Message>
    </Sheet>
  );
}
