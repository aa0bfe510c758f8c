import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { PressableRow } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { useDisclosure } from './use-disclosure';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The round "more" button, and the sheet of actions that it opens. */
export function MenuButton({ items }: { items: MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();

  return (
    <>
      <IconButton label={t('common.more')} icon={Ellipsis} onPress={menu.open} />
      <Sheet isOpen={menu.isOpen} onClose={menu.close}>
        <RowGroup>
          {items.map((item) => (
            <PressableRow
              key={item.label}
              {...item}
              hasChevron={false}
              onPress={() => {
                menu.close();
                item.onPress();
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
