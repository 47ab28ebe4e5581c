import type { Question } from '@nabura/domain/questions';
import { listResponsePhotoKeys } from '@nabura/domain/responses';
import type { ResponseContent } from '@nabura/domain/responses';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { findResponseTitle } from '../../store/responseTitle';
import { radii, sizes, spacing } from '../../styles/tokens';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { Photo } from '../photos/Photo';

interface ResponseCardProps extends PropsWithChildren {
  questions: Question[];
  response: ResponseContent;
  /** Precedes the time in the subtitle. */
  label?: string;
}

export function ResponseCard({ questions, response, label, children }: ResponseCardProps) {
  const { t } = useTranslation('questionnaires');
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { id, questionnaireId, answers, completedAt } = response;
  const [photoKey] = listResponsePhotoKeys(questions, response);

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        title={findResponseTitle(questions, answers) ?? t('response.title')}
        subtitle={joinFacts(label, formatDate(completedAt), formatTime(completedAt))}
        leading={
          photoKey ? (
            <Photo photoKey={photoKey} style={styles.photo} />
          ) : (
            <IconTile icon="document-text-outline" />
          )
        }
        onPress={() => navigation.navigate('ResponseDetail', { questionnaireId, responseId: id })}
      />
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  photo: { width: sizes.tile, height: sizes.tile, borderRadius: radii.input },
});
