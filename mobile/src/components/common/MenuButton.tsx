import { useTranslation } from 'react-i18next';

import type { Menu } from '../sheets/MenuSheet';
import { useSheets } from '../sheets/SheetProvider';
import { IconButton } from './IconButton';
import type { IconButtonProps } from './IconButton';

type MenuButtonProps = Menu & Pick<IconButtonProps, 'variant' | 'isLoading'>;

/** The "…" button that opens `actions` in a sheet. It renders nothing when there is no action. */
export function MenuButton({ title, actions, variant = 'plain', isLoading }: MenuButtonProps) {
  const { t } = useTranslation();
  const { showMenu } = useSheets();

  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <IconButton
      variant={variant}
      icon="ellipsis-horizontal"
      label={t('actions.more')}
      isLoading={isLoading}
      onPress={() => showMenu({ title, actions })}
    />
  );
}
