import type { Wallet } from '@sotto/shared';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Callout,
  NavigationBar,
  PageTitle,
  QueryFallback,
  ScrollScreen,
  Text,
  useDisclosure,
} from '@/components';
import { useRuntime } from '@/runtime';
import { SPACING } from '@/theme';
import { RecoveryCodeCard } from './RecoveryCodeCard';
import { TransferSheet } from './TransferSheet';

function TransferCard({ ownInstallId }: { ownInstallId: string }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [walletAfterTransfer, setWalletAfterTransfer] = useState<Wallet | null>(null);

  function openSheet(): void {
    setWalletAfterTransfer(null);
    sheet.open();
  }

  return (
    <Callout icon={Smartphone} title={t('credits.recovery.transferTitle')} style={styles.card}>
      {walletAfterTransfer ? (
        <Banner
          icon={CircleCheck}
          tone="try"
          message={t('credits.recovery.transferred', { count: walletAfterTransfer.credits })}
        />
      ) : (
        <Text>{t('credits.recovery.transferExplanation')}</Text>
      )}
      <Button label={t('credits.recovery.enterCode')} variant="secondary" onPress={openSheet} />
      <TransferSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        ownInstallId={ownInstallId}
        onTransferred={setWalletAfterTransfer}
      />
    </Callout>
  );
}

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const { credentials } = useRuntime();
  // After an iOS reinstall the keychain's install id overrides the profile's.
  const installIdQuery = useQuery({
    queryKey: ['installId'],
    queryFn: () => credentials.getInstallId(),
  });
  const installId = installIdQuery.data;

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle title={t('credits.recovery.title')} subtitle={t('credits.recovery.explanation')} />
      {installId ? (
        <>
          <RecoveryCodeCard installId={installId} />
          <TransferCard ownInstallId={installId} />
        </>
      ) : (
        <QueryFallback query={installIdQuery} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
