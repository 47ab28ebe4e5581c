import type { PersonProfile } from '@nabura/domain/people';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Section } from '../../components/common/Section';
import { ContributionList } from '../../components/contributions/ContributionList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { usePersonActions } from '../../hooks/moderation/usePersonActions';
import { usePersonName } from '../../hooks/usePersonName';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetPersonProfileQuery } from '../../store/peopleApi';
import { spacing } from '../../styles/tokens';
import { MenuButton } from '../../components/common/MenuButton';

function ProfileContent({ person }: { person: PersonProfile }) {
  const { t } = useTranslation('people');
  const name = usePersonName(person);
  const actions = usePersonActions(person);
  const emptyReason = person.isBlocked ? 'blocked' : 'empty';

  const header = (
    <>
      <View style={styles.identity}>
        <Avatar person={person} size={96} />
        <AppText role="heading" variant="heading" align="center">
          {name}
        </AppText>
      </View>
      <Section title={t('profile.contributions')} />
    </>
  );

  return (
    <>
      <ScreenHeader>
        <MenuButton title={name} actions={actions} />
      </ScreenHeader>
      <ContributionList
        path={`/users/${person.id}/contributions`}
        header={header}
        emptyView={
          <EmptyView
            icon={person.isBlocked ? 'eye-off-outline' : 'bulb-outline'}
            tone="neutral"
            title={t(`profile.${emptyReason}Title`, { name })}
            message={t(`profile.${emptyReason}Message`, { name })}
          />
        }
      />
    </>
  );
}

export function PersonProfileScreen({ route }: ScreenProps<'PersonProfile'>) {
  const query = useGetPersonProfileQuery(route.params.userId);

  return (
    <Screen>
      <QueryView query={query} placeholderHeader={<ScreenHeader />}>
        {person => <ProfileContent person={person} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md },
});
