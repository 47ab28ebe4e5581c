import type { FlaggedItem } from '@nabura/domain/flags';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFlagResolution } from '../../hooks/moderation/useFlagResolution';
import { joinFacts } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { Banner } from '../common/Banner';
import { PillButton } from '../common/PillButton';
import { SurfaceCard } from '../common/SurfaceCard';
import { SubjectSummary } from './SubjectSummary';

export function FlaggedItemCard({ projectId, item }: { projectId: string; item: FlaggedItem }) {
  const { targetType, targetId, reasons, notes } = item;
  const { t } = useTranslation(['moderation', 'contributions']);
  const navigation = useNavigation();
  const { dismissFlags, isDismissing, confirmBan } = useFlagResolution(projectId, item);
  const canBanAuthor = item.author !== null && item.authorRole !== 'organiser';

  return (
    <SurfaceCard>
      <SubjectSummary subject={item} timestamp={item.flaggedAt} />
      <Banner
        tone="warning"
        icon="flag-outline"
        title={t('queue.reporterCount', { count: item.reporterCount })}
        message={[
          joinFacts(...reasons.map(reason => t(`flag.reasons.${reason}`))),
          ...notes.map(note => t('queue.quotedNote', { note })),
        ].join('\n')}
      />
      <View style={styles.actions}>
        {targetType !== 'person' && (
          <PillButton
            isCompact
            label={t('contributions:moderation.hide')}
            onPress={() =>
              navigation.navigate('HideContent', { subjectType: targetType, subjectId: targetId })
            }
            style={styles.action}
          />
        )}
        <PillButton
          variant="secondary"
          isCompact
          label={t('queue.dismiss')}
          isLoading={isDismissing}
          onPress={dismissFlags}
          style={styles.action}
        />
        {canBanAuthor && (
          <PillButton
            variant="danger"
            isCompact
            label={t('queue.ban')}
            onPress={confirmBan}
            style={styles.action}
          />
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
