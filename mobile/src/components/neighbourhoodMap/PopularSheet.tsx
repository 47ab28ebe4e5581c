import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ContributionType } from '@nabura/domain/contributions';
import { isInsideBoundingBox } from '@nabura/domain/geometry';
import type { BoundingBox, Position } from '@nabura/domain/geometry';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { widenBoundingBox } from '../../location/coarsePosition';
import { useListContributionsInfiniteQuery } from '../../store/contributionsApi';
import { listPagedItems } from '../../store/paging';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ContributionRow } from '../contributions/ContributionRow';
import { SheetBackground, SheetHandle } from '../sheets/SheetChrome';
import { Skeleton } from '../states/Skeleton';
import { RowSkeleton } from '../states/Skeletons';

export const SHEET_HEIGHTS = { collapsed: 62, partial: 178, expanded: 380 };
const SNAP_POINTS = Object.values(SHEET_HEIGHTS);

interface PopularSheetProps {
  visibleBounds: BoundingBox | undefined;
  type: ContributionType | null;
  isExpanded: boolean;
  onHeightChange: (height: number) => void;
}

/** The most liked contributions in the visible area. It is also the map's list alternative. */
export function PopularSheet({
  visibleBounds,
  type,
  isExpanded,
  onHeightChange,
}: PopularSheetProps) {
  const { t } = useTranslation('map');
  const sheetRef = useRef<BottomSheet>(null);

  const boundingBox = visibleBounds && widenBoundingBox(visibleBounds);
  const { data, isError } = useListContributionsInfiniteQuery(
    { path: '/contributions/popular', params: { bbox: boundingBox?.join(','), type } },
    { skip: !boundingBox },
  );

  // The query covers more than the screen, so what is in view goes first.
  const getVisibility = (position: Position) =>
    Number(!!visibleBounds && isInsideBoundingBox(position, visibleBounds));
  const contributions = listPagedItems(data).sort(
    (first, second) => getVisibility(second) - getVisibility(first),
  );

  function toggleExpansion() {
    const height = isExpanded ? SHEET_HEIGHTS.collapsed : SHEET_HEIGHTS.expanded;
    sheetRef.current?.snapToIndex(SNAP_POINTS.indexOf(height));
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      index={SNAP_POINTS.indexOf(SHEET_HEIGHTS.partial)}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={(_fromIndex, toIndex) => onHeightChange(SNAP_POINTS[toIndex] ?? 0)}
      onChange={index => onHeightChange(SNAP_POINTS[index] ?? 0)}
    >
      <Touchable aria-expanded={isExpanded} onPress={toggleExpansion} style={styles.heading}>
        <AppText variant="subheading">{t('popular.title')}</AppText>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={18} color="textMuted" />
      </Touchable>
      <BottomSheetScrollView>
        <View style={styles.rows}>
          {contributions.map(contribution => (
            <ContributionRow key={contribution.id} contribution={contribution} />
          ))}
          {contributions.length === 0 && (data || isError) && (
            <AppText color="textMuted">
              {t(isError ? 'popular.loadError' : 'popular.empty')}
            </AppText>
          )}
          {!data && !isError && (
            <Skeleton>
              <RowSkeleton />
              <RowSkeleton />
            </Skeleton>
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  rows: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: spacing.lg,
  },
});
