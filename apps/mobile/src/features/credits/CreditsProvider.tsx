import { router } from 'expo-router';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, useDisclosure } from '@/components';
import { BuyPrompt, type BuyPromptState } from './BuyPrompt';
import { PaidCallPromptsContext, type PaidCallPrompts } from './paid-call-prompts';
import { useWalletSync } from './use-wallet-sync';

/** Keeps the wallet current, and holds the two prompts that any paid call can open. */
export function CreditsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [buyPrompt, setBuyPrompt] = useState<BuyPromptState | null>(null);
  const consentPrompt = useDisclosure();
  useWalletSync();

  const prompts = useMemo<PaidCallPrompts>(
    () => ({
      openBuyPrompt: (operation, shortfall) => setBuyPrompt({ isOpen: true, operation, shortfall }),
      openConsentPrompt: consentPrompt.open,
    }),
    [consentPrompt.open],
  );

  return (
    <PaidCallPromptsContext value={prompts}>
      {children}
      {buyPrompt && (
        <BuyPrompt {...buyPrompt} onClose={() => setBuyPrompt({ ...buyPrompt, isOpen: false })} />
      )}
      <ConfirmationSheet
        isOpen={consentPrompt.isOpen}
        onClose={consentPrompt.close}
        icon={ShieldOff}
        title={t('credits.consent.title')}
        message={t('credits.consent.message')}
        confirmLabel={t('credits.consent.action')}
        cancelLabel={t('common.notNow')}
        onConfirm={() => router.navigate('/settings/ai')}
      />
    </PaidCallPromptsContext>
  );
}
