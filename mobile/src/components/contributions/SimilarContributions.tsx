import { CONTRIBUTION_TITLE_MIN_LENGTH } from '@nabura/domain/contributions';
import type { ContributionType } from '@nabura/domain/contributions';
import type { Position } from '@nabura/domain/geometry';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useListContributionsInfiniteQuery } from '../../store/contributionsApi';
import { listPagedItems } from '../../store/paging';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { ContributionRow } from './ContributionRow';
import { LikeButton } from './LikeButton';

interface SimilarContributionsProps {
  type: ContributionType;
  typedTitle: string;
  position: Position;
}

/** Suggests nearby contributions like the one being written, so that the user can like one. */
export function SimilarContributions({ type, typedTitle, position }: SimilarContributionsProps) {
  const { t } = useTranslation('contributions');
  const title = useDebouncedValue(typedTitle.trim());
  const isTitleTooShort = title.length < CONTRIBUTION_TITLE_MIN_LENGTH;

  const { data } = useListContributionsInfiniteQuery(
    { path: '/contributions/similar', params: { ...position, type, title } },
    { skip: isTitleTooShort },
  );
  const contributions = listPagedItems(data);

  if (isTitleTooShort || contributions.length === 0) {
    return null;
  }
  return (
    <SurfaceCard>
      <AppText variant="label" color="link">
        {t('form.similar')}
      </AppText>
      {contributions.map(contribution => (
        <View key={contribution.id} style={styles.suggestion}>
          <View style={styles.summary}>
            <ContributionRow contribution={contribution} hasChevron={false} />
          </View>
          <LikeButton contribution={contribution} />
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
