import type { FeedItemType } from '@nabura/domain/feed';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CONTRIBUTION_APPEARANCES } from '../contributions/appearances';
import { EmptyView } from '../states/EmptyView';

const ORGANISER_ITEM_ICONS = { event: 'calendar-outline', challenge: 'trophy-outline' } as const;

interface FeedEmptyViewProps {
  type: FeedItemType | null;
  onShowAll: () => void;
}

/** The empty feed of a user who has joined a project. */
export function FeedEmptyView({ type, onShowAll }: FeedEmptyViewProps) {
  const { t } = useTranslation(['feed', 'contributions']);
  const navigation = useNavigation();

  if (type === 'event' || type === 'challenge') {
    return (
      <EmptyView
        icon={ORGANISER_ITEM_ICONS[type]}
        tone={type}
        title={t('empty.title')}
        message={t('empty.organiserItems')}
        action={{ label: t('empty.showAll'), onPress: onShowAll }}
      />
    );
  }

  const contributionType = type ?? 'idea';
  return (
    <EmptyView
      {...CONTRIBUTION_APPEARANCES[contributionType]}
      title={t('empty.title')}
      message={t('empty.contributions')}
      action={{
        label: t('contributions:form.createTitle'),
        onPress: () => navigation.navigate('ContributionForm', { type: contributionType }),
      }}
    />
  );
}
