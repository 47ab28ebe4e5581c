import { useTranslation } from 'react-i18next';

import { ContributionList } from '../../components/contributions/ContributionList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { useUnsentContributions } from '../../hooks/contributions/useUnsentContributions';
import type { ScreenProps } from '../../navigation/routeTypes';

export function OwnContributionsScreen({ navigation }: ScreenProps<'OwnContributions'>) {
  const { t } = useTranslation('contributions');

  return (
    <Screen>
      <ScreenHeader title={t('own.title')} />
      <ContributionList
        path="/me/contributions"
        leadingItems={useUnsentContributions()}
        emptyView={
          <EmptyView
            icon="bulb-outline"
            tone="idea"
            title={t('own.emptyTitle')}
            message={t('own.emptyMessage')}
            action={{
              label: t('form.createTitle'),
              onPress: () => navigation.navigate('ContributionForm'),
            }}
          />
        }
      />
    </Screen>
  );
}
