import { isChallengeCompleted } from '@nabura/domain/challenges';
import type { Challenge } from '@nabura/domain/challenges';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChallengeTexts } from '../../hooks/challenges/useChallengeTexts';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ProgressBar } from '../common/ProgressBar';
import { SurfaceCard } from '../common/SurfaceCard';

export function ChallengeProgressCard({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation('challenges');
  const { progressText } = useChallengeTexts(challenge);

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{t('progress')}</AppText>
        <AppText variant="heading">{progressText}</AppText>
      </View>
      <ProgressBar label={t('progress')} fraction={challenge.progressValue / challenge.target} />
      {isChallengeCompleted(challenge) ? (
        <Banner
          icon="checkmark-circle-outline"
          title={t('completed.title')}
          message={t('completed.message')}
        />
      ) : (
        <AppText variant="secondary" color="textMuted">
          {t(`rules.${challenge.metric}`)}
        </AppText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
