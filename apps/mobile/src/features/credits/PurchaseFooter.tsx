import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, useAnnouncement } from '@/components';
import type { PricedPack } from '@/services';
import type { SurfaceTone } from '@/theme';
import type { Purchase, PurchaseStatus } from './use-purchase';

type NoticeStatus = Exclude<PurchaseStatus, 'idle' | 'purchasing' | 'credited'>;

const NOTICES: Record<NoticeStatus, { icon: LucideIcon; tone: SurfaceTone }> = {
  pending: { icon: Clock, tone: 'notice' },
  deferred: { icon: Clock, tone: 'notice' },
  cancelled: { icon: Info, tone: 'muted' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  unreachable: { icon: TriangleAlert, tone: 'danger' },
  rejected: { icon: TriangleAlert, tone: 'danger' },
};

interface PurchaseFooterProps {
  purchase: Purchase;
  /** Undefined while the store's packs cannot be shown. */
  pack: PricedPack | undefined;
}

function PurchaseButton({ purchase, pack }: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation();
  const isPurchasing = purchase.status === 'purchasing' || purchase.status === 'credited';
  const buyLabel = pack
    ? t('credits.packs.buy', { count: pack.credits, price: pack.displayPrice })
    : t('credits.buy');
  useAnnouncement(isPurchasing ? t('credits.purchase.purchasing') : null);

  // Offering Buy here would invite a second payment for credits that are on their way.
  if (purchase.status === 'deferred') {
    return (
      <Button
        label={t('credits.purchase.checkAgain')}
        isBusy={purchase.isSettling}
        onPress={purchase.settleAgain}
      />
    );
  }
  return (
    <Button
      label={isPurchasing ? t('credits.purchase.purchasing') : buyLabel}
      isBusy={isPurchasing}
      isDisabled={!pack}
      onPress={() => pack && purchase.buy(pack.id)}
    />
  );
}

export function PurchaseFooter({ purchase, pack }: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation();
  const { status } = purchase;
  const hasNotice = status !== 'idle' && status !== 'purchasing' && status !== 'credited';

  return (
    <>
      {hasNotice && <Banner {...NOTICES[status]} message={t(`credits.purchase.${status}`)} />}
      <PurchaseButton purchase={purchase} pack={pack} />
    </>
  );
}
