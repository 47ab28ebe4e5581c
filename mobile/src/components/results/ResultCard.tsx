import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { ResponsePin } from '@nabura/domain/responses';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { TextLink } from '../common/TextLink';
import { ResultMap } from './ResultMap';

interface ResultCardProps extends PropsWithChildren {
  questionnaire: Questionnaire;
  title: string;
  subtitle: string;
  /** Drawn on a map below `children`, unless empty. */
  pins: ResponsePin[];
  onSeeAll?: () => void;
}

export function ResultCard({
  questionnaire,
  title,
  subtitle,
  pins,
  onSeeAll,
  children,
}: ResultCardProps) {
  const { t } = useTranslation();

  return (
    <SurfaceCard isFlush>
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText variant="secondary" color="textMuted" style={styles.subtitle}>
              {subtitle}
            </AppText>
            {onSeeAll && (
              <TextLink label={t('actions.seeAll')} onPress={onSeeAll} style={styles.link} />
            )}
          </View>
        </View>
        {children}
      </View>
      {pins.length > 0 && (
        <View style={styles.map}>
          <ResultMap isPreview questionnaire={questionnaire} pins={pins} />
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  heading: { gap: spacing.xs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  subtitle: { flex: 1 },
  link: { marginVertical: -spacing.md },
  map: { height: 220 },
});
