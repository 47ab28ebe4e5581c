import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { counterStyles } from './counterStyles';

export function CommentCountButton({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation('contributions');
  const { formatNumber } = useFormatters();

  return (
    <Touchable
      aria-label={t('commentCount', { count })}
      onPress={onPress}
      style={counterStyles.counter}
    >
      <Icon isInline name="chatbubble-outline" size={20} color="textMuted" />
      <AppText variant="label" color="textMuted">
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
}
