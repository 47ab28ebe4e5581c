import type { IconName } from '../common/Icon';
import { IconRow } from '../common/IconRow';
import type { LabelledAction } from '../common/TextLink';
import { Sheet } from './Sheet';

export interface MenuAction extends LabelledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

export interface Menu {
  title?: string;
  /** An entry may be false, so that a permission check can guard it with `&&`. */
  actions: (MenuAction | false)[];
}

export function MenuSheet({ title, actions, onClose }: Menu & { onClose: () => void }) {
  function selectAction(action: MenuAction) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onDismiss={onClose}>
      {actions
        .filter(action => action !== false)
        .map(action => (
          <IconRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'brand'}
            trailing={false}
            onPress={() => selectAction(action)}
          />
        ))}
    </Sheet>
  );
}
