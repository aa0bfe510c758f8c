import { getReviewCost, type Review } from '@sotto/shared';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, MenuButton, useDisclosure, useNavigateBack } from '@/components';
import { useCostLabel } from '@/features/credits';
import { ReportSheet } from '@/features/safety';
import { useRecordMutation } from '@/runtime';
import { deleteReview } from '@/storage/reviews';

interface ReviewMenuProps {
  review: Review;
  /** False once the period has lost the entries that a review needs. */
  canRegenerate: boolean;
  onRegenerate: () => void;
}

export function ReviewMenu({ review, canRegenerate, onRegenerate }: ReviewMenuProps): ReactElement {
  const navigateBack = useNavigateBack();
  const { t } = useTranslation();
  const addCost = useCostLabel();
  const regeneration = useDisclosure();
  const report = useDisclosure();
  const deletion = useDisclosure();
  const remove = useRecordMutation(deleteReview);
  const regenerateItem = {
    label: t('reviews.regenerate.action'),
    icon: RefreshCw,
    onPress: regeneration.open,
  };

  function handleDelete(): void {
    remove.mutate(review);
    navigateBack();
  }

  return (
    <>
      <MenuButton
        items={[
          ...(canRegenerate ? [regenerateItem] : []),
          { label: t('safety.report.action'), icon: Flag, onPress: report.open },
          {
            label: t('reviews.delete.action'),
            icon: Trash,
            isDestructive: true,
            onPress: deletion.open,
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={regeneration.isOpen}
        onClose={regeneration.close}
        icon={RefreshCw}
        title={t('reviews.regenerate.title')}
        message={t('reviews.regenerate.message')}
        confirmLabel={addCost(t('reviews.generate'), getReviewCost(review.kind))}
        onConfirm={onRegenerate}
      />
      <ReportSheet kind="review" isOpen={report.isOpen} onClose={report.close} />
      <ConfirmationSheet
        isOpen={deletion.isOpen}
        onClose={deletion.close}
        icon={Trash}
        title={t('reviews.delete.title')}
        message={t('reviews.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        isDestructive
      />
    </>
  );
}
