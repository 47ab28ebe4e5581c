import { useTranslation } from 'react-i18next';

import { toFailure } from '../../api/failures';
import type { Patterns } from '../../hooks/traces/usePatterns';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../common/Banner';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { PatternLegend } from './PatternLegend';
import type { PatternView } from './patternSources';
import { PurposeChart } from './PurposeChart';

interface PatternSummaryProps {
  patterns: Patterns;
  view: PatternView;
  hasOwnTrips: boolean;
}

/** The legend and the purposes, or the reason why the map shows no cells. */
export function PatternSummary({ patterns, view, hasOwnTrips }: PatternSummaryProps) {
  const { t } = useTranslation(['traces', 'common', 'errors']);
  const isOnline = useIsOnline();
  const { status, cells, query, error, refetch } = patterns;

  switch (status) {
    case 'loading':
      return (
        <Skeleton>
          <SkeletonBlock height={10} />
          <SkeletonBlock width="55%" />
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
        </Skeleton>
      );
    case 'tooWide':
      return (
        <Banner
          icon="search-outline"
          title={t('patterns.zoomTitle')}
          message={t('patterns.zoomMessage')}
        />
      );
    case 'empty':
      return (
        <Banner
          icon="people-outline"
          title={t('patterns.emptyTitle')}
          message={t('patterns.emptyMessage')}
        />
      );
    case 'error':
      return isOnline ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('common:loadError.title')}
          message={t(`errors:${toFailure(error).failureCode}`)}
          action={{ label: t('common:actions.tryAgain'), onPress: refetch }}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('common:loadError.offlineTitle')}
          message={t('common:loadError.offlineMessage')}
        />
      );
    case 'ready':
      return (
        <>
          <PatternLegend view={view} cells={cells} hasOwnTrips={hasOwnTrips} />
          {query && <PurposeChart query={query} />}
        </>
      );
  }
}
