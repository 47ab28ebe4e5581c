import { getAnswerItems } from '@nabura/domain/answers';
import type { SubmittedResponse } from '@nabura/domain/responses';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { PagedList } from '../layout/PagedList';
import { Photo } from '../photos/Photo';
import type { PagedQuery } from '../states/NextPageStatus';

interface AnswerPhoto {
  id: string;
  photoKey: string;
  response: SubmittedResponse;
}

interface AnswerPhotoListProps {
  query: PagedQuery<SubmittedResponse>;
  questionId: string;
  header: ReactElement;
  emptyView: ReactElement;
}

function listAnswerPhotos(responses: SubmittedResponse[], questionId: string): AnswerPhoto[] {
  return responses.flatMap(response =>
    getAnswerItems(response.answers[questionId]).map(photoKey => ({
      id: `${response.id}:${photoKey}`,
      photoKey,
      response,
    })),
  );
}

/** Every photo that answers a question, in a grid. A tap opens the photo's response. */
export function AnswerPhotoList({ query, questionId, header, emptyView }: AnswerPhotoListProps) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { currentData } = query;

  const photoData = useMemo(
    () =>
      currentData && {
        ...currentData,
        pages: currentData.pages.map(page => ({
          ...page,
          items: listAnswerPhotos(page.items, questionId),
        })),
      },
    [currentData, questionId],
  );

  function renderPhoto({ item: { photoKey, response } }: { item: AnswerPhoto }) {
    const { id: responseId, questionnaireId, respondent } = response;
    return (
      <Touchable
        aria-label={t('photoBy', { respondent })}
        onPress={() => navigation.navigate('ResponseDetail', { questionnaireId, responseId })}
        style={styles.cell}
      >
        <Photo photoKey={photoKey} style={styles.photo} />
      </Touchable>
    );
  }

  return (
    <PagedList
      query={{ ...query, currentData: photoData }}
      numColumns={3}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      renderItem={renderPhoto}
      emptyView={emptyView}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.xs / 2 },
  photo: { aspectRatio: 1, borderRadius: radii.badge },
});
