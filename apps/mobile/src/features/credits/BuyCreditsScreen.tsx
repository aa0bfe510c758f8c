import type { PackId } from '@sotto/shared';
import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Message,
  NavigationBar,
  ScrollScreen,
  TextLink,
  useNavigateBack,
} from '@/components';
import { useIsOnline, useProfile } from '@/runtime';
import { useServices } from '@/services';
import { BalanceSummary } from './BalanceSummary';
import { CostList } from './CostList';
import { PackList, PackListSkeleton } from './PackList';
import { PurchaseFooter } from './PurchaseFooter';
import { usePurchase } from './use-purchase';

export function BuyCreditsScreen(): ReactElement {
  const navigateBack = useNavigateBack();
  const { t } = useTranslation();
  const { billing, system } = useServices();
  const { onboarded } = useProfile();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const [selectedPackId, setSelectedPackId] = useState<PackId>('medium');
  const packsQuery = useQuery({
    queryKey: ['packs'],
    queryFn: () => billing.listPacks(),
    enabled: isOnline,
    // Prices follow the storefront, so none is kept for the next visit.
    gcTime: 0,
  });
  const packs = isOnline ? packsQuery.data : undefined;
  const selectedPack = packs?.find(({ id }) => id === selectedPackId) ?? packs?.[0];

  const isCredited = purchase.status === 'credited';
  useFocusEffect(
    useCallback(() => {
      if (!isCredited) return;
      system.playHaptic('success');
      navigateBack();
    }, [isCredited, navigateBack, system]),
  );

  return (
    <ScrollScreen
      header={<NavigationBar title={t('credits.buy')} />}
      footer={<PurchaseFooter purchase={purchase} pack={selectedPack} />}
    >
      <BalanceSummary />
      {!isOnline && (
        <Card>
          <Message
            icon={CloudOff}
            title={t('credits.packs.offlineTitle')}
            message={t('credits.packs.offlineMessage')}
          />
        </Card>
      )}
      {isOnline && packsQuery.isPending && <PackListSkeleton />}
      {isOnline && packsQuery.isError && (
        <Card>
          <Message
            icon={Store}
            title={t('credits.packs.unavailableTitle')}
            message={t('credits.packs.unavailableMessage')}
          >
            <Button
              label={t('common.tryAgain')}
              variant="secondary"
              onPress={() => void packsQuery.refetch()}
            />
          </Message>
        </Card>
      )}
      {packs && selectedPack && (
        <PackList
          packs={packs}
          selectedPackId={selectedPack.id}
          onSelect={setSelectedPackId}
          isDisabled={purchase.status === 'purchasing'}
        />
      )}
      <CostList />
      {onboarded && (
        <TextLink
          label={t('credits.packs.recoveryLink')}
          onPress={() => router.navigate('/settings/recovery')}
        />
      )}
    </ScrollScreen>
  );
}
