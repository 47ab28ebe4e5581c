import type { ModerationSubject } from '@nabura/domain/moderation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { usePersonName } from '../../hooks/usePersonName';
import { joinFacts } from '../../i18n/formatters';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Chevron, ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface SubjectSummaryProps {
  subject: ModerationSubject;
  timestamp: string;
}

/** The author and an excerpt of a flagged or hidden target. It opens the target. */
export function SubjectSummary({ subject, timestamp }: SubjectSummaryProps) {
  const { targetType, targetId, contributionId, contributionTitle, text, author } = subject;
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const authorName = usePersonName(author);

  function openTarget() {
    if (contributionId) {
      navigation.navigate('ContributionDetail', { contributionId });
    } else {
      navigation.navigate('PersonProfile', { userId: targetId });
    }
  }

  return (
    <Touchable onPress={openTarget} style={styles.summary}>
      <ListRow
        leading={<Avatar person={author} />}
        title={authorName}
        subtitle={joinFacts(t(`queue.targetTypes.${targetType}`), formatAge(timestamp))}
        trailing={<Chevron />}
      />
      {targetType === 'contribution' && <AppText variant="cardTitle">{contributionTitle}</AppText>}
      {!!text && <AppText numberOfLines={targetType === 'comment' ? undefined : 4}>{text}</AppText>}
      {targetType === 'comment' && (
        <AppText variant="secondary" color="textMuted">
          {t('queue.commentOn', { title: contributionTitle })}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
});
