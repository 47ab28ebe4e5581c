import type { ContributionSummary } from '@nabura/domain/contributions';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useLike } from '../../hooks/contributions/useLike';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { counterStyles } from './counterStyles';

const PULSE_SCALE = 1.35;
const PULSE_TIMING = { duration: 120 };

interface LikeButtonProps {
  contribution: ContributionSummary;
  isDisabled?: boolean;
}

export function LikeButton({ contribution, isDisabled }: LikeButtonProps) {
  const { t } = useTranslation('contributions');
  const { formatNumber } = useFormatters();
  const { isLiked, likeCount, toggleLike } = useLike(contribution);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'link' : 'textMuted';

  function handlePress() {
    if (!isLiked) {
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    }
    toggleLike();
  }

  return (
    <Touchable
      aria-label={`${t(isLiked ? 'unlike' : 'like')}, ${t('likeCount', { count: likeCount })}`}
      disabled={isDisabled}
      onPress={handlePress}
      style={counterStyles.counter}
    >
      <Animated.View style={pulseStyle}>
        <Icon isInline name={isLiked ? 'heart' : 'heart-outline'} color={color} />
      </Animated.View>
      <AppText variant="label" color={color}>
        {formatNumber(likeCount)}
      </AppText>
    </Touchable>
  );
}
