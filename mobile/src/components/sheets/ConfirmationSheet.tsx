import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationSheetProps extends Confirmation {
  onAnswer: (isConfirmed: boolean | null) => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={title} onDismiss={() => onAnswer(null)}>
      <AppText color="textMuted">{message}</AppText>
      <PillButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <PillButton
        variant="text"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}
