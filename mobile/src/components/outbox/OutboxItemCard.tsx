import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useOutboxItemActions } from '../../hooks/useOutboxItemActions';
import { joinFacts } from '../../i18n/formatters';
import type { OutboxItem } from '../../offline/outboxItem';
import { getOutboxKind } from '../../store/outbox/kindRegistry';
import type { OutboxCategory } from '../../store/outbox/outboxKind';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { MenuButton } from '../common/MenuButton';
import { SurfaceCard } from '../common/SurfaceCard';
import type { PinAppearance } from '../map/MapPin';
import { DeliveryError } from '../states/DeliveryError';
import { DeliveryStatus } from '../states/DeliveryStatus';

const CATEGORY_APPEARANCES: Record<OutboxCategory, PinAppearance> = {
  challenge: { icon: 'trophy-outline', tone: 'challenge' },
  comment: { icon: 'chatbubble-outline', tone: 'brand' },
  contribution: { icon: 'map-outline', tone: 'idea' },
  event: { icon: 'calendar-outline', tone: 'event' },
  flag: { icon: 'flag-outline', tone: 'report' },
  project: { icon: 'people-outline', tone: 'brand' },
  questionnaire: { icon: 'clipboard-outline', tone: 'brand' },
  response: { icon: 'clipboard-outline', tone: 'brand' },
  supportMessage: { icon: 'mail-outline', tone: 'event' },
  trace: { icon: 'footsteps-outline', tone: 'place' },
};

export function OutboxItemCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation(['outbox', 'common']);
  const { formatAge } = useFormatters();
  const listItemActions = useOutboxItemActions();
  const { category } = getOutboxKind(item);

  if (category === 'choice') {
    return null;
  }

  const categoryLabel = t(`categories.${category}`);
  const photoCount = item.photos.length;

  return (
    <SurfaceCard>
      <View style={styles.summary}>
        <IconTile {...CATEGORY_APPEARANCES[category]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {item.title ?? categoryLabel}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {joinFacts(
              item.title && categoryLabel,
              photoCount > 0 && t('common:photos.count', { count: photoCount }),
              formatAge(item.createdAt),
            )}
          </AppText>
        </View>
        <MenuButton variant="surface" actions={listItemActions(item)} />
      </View>
      <DeliveryStatus item={item} />
      <DeliveryError item={item} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  text: { flex: 1 },
});
