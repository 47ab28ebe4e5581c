import { useTranslation } from 'react-i18next';

import { EVENT_APPEARANCE } from '../../components/activities/activityAppearances';
import { ChipGroup } from '../../components/common/ChipGroup';
import { IconButton } from '../../components/common/IconButton';
import type { LabelledAction } from '../../components/common/TextLink';
import { EventAgenda } from '../../components/events/EventAgenda';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { useCreateActivityAction } from '../../hooks/activities/useCreateActivityAction';
import type { ScreenProps } from '../../navigation/routeTypes';
import type { EventListSource } from '../../store/eventsApi';

const EVENT_FILTERS = ['upcoming', 'own', 'past'] as const;
export type EventFilter = (typeof EVENT_FILTERS)[number];

function selectSource(filter: EventFilter, projectId: string | undefined): EventListSource {
  const timeframe = filter === 'past' ? 'past' : 'upcoming';
  if (projectId) {
    return { scope: 'project', timeframe, projectId };
  }
  return filter === 'upcoming' ? { scope: 'nearby' } : { scope: 'own', timeframe };
}

export function EventListScreen({ navigation, route }: ScreenProps<'EventList'>) {
  const { projectId, filter = 'upcoming' } = route.params ?? {};
  const { t } = useTranslation(['events', 'common']);
  const createAction = useCreateActivityAction('EventForm', projectId, t('form.createTitle'));
  const filters = EVENT_FILTERS.filter(value => value !== 'own' || !projectId);

  function setFilter(value: EventFilter) {
    navigation.setParams({ filter: value });
  }

  function selectEmptyAction(): LabelledAction | undefined {
    if (filter !== 'upcoming') {
      return { label: t('empty.showUpcoming'), onPress: () => setFilter('upcoming') };
    }
    if (projectId) {
      return createAction;
    }
    return {
      label: t('common:actions.findProject'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
    };
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        {createAction && <IconButton variant="plain" icon="add" {...createAction} />}
      </ScreenHeader>
      <ChipGroup
        label={t('filters.label')}
        options={filters.map(value => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <EventAgenda
        key={filter}
        source={selectSource(filter, projectId)}
        emptyView={
          <EmptyView
            {...EVENT_APPEARANCE}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            action={selectEmptyAction()}
          />
        }
      />
    </Screen>
  );
}
