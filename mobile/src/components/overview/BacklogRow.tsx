import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { IconRow } from '../common/IconRow';
import { Chevron } from '../common/ListRow';
import type { PinAppearance } from '../map/MapPin';

const APPEARANCES = {
  awaitingReply: { icon: 'megaphone-outline', tone: 'warning' },
  awaitingModeration: { icon: 'flag-outline', tone: 'danger' },
} satisfies Record<string, PinAppearance>;

interface BacklogRowProps {
  backlog: keyof typeof APPEARANCES;
  itemCount: number;
  onPress: () => void;
}

export function BacklogRow({ backlog, itemCount, onPress }: BacklogRowProps) {
  const { t } = useTranslation('moderation');
  const { formatNumber } = useFormatters();
  const { icon, tone } = APPEARANCES[backlog];
  const hasItems = itemCount > 0;

  return (
    <IconRow
      icon={icon}
      tone={hasItems ? tone : 'brand'}
      title={t(`overview.${backlog}.title`)}
      subtitle={t(`overview.${backlog}.${hasItems ? 'pending' : 'none'}`)}
      trailing={
        <>
          {hasItems && (
            <AppText variant="subheading" tone={tone}>
              {formatNumber(itemCount)}
            </AppText>
          )}
          <Chevron />
        </>
      }
      onPress={onPress}
    />
  );
}
