import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Message } from './Message';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  /** Further buttons, shown above the confirming one. */
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const { isOpen, onClose, onConfirm } = props;
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Message icon={props.icon} title={props.title} message={props.message}>
        {props.children}
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
        <Button
          label={props.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </Message>
    </Sheet>
  );
}
