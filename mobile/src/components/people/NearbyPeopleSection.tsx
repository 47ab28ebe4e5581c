import type { Person } from '@nabura/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { listPagedItems } from '../../store/paging';
import { useListNearbyPeopleInfiniteQuery } from '../../store/peopleApi';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Section } from '../common/Section';
import { SurfaceCard } from '../common/SurfaceCard';
import { Touchable } from '../common/Touchable';
import { DiscoverabilitySwitch } from './DiscoverabilitySwitch';

const MAX_PERSON_COUNT = 10;

function PersonButton({ person }: { person: Person }) {
  const navigation = useNavigation();
  const [firstName] = person.displayName.split(' ');

  return (
    <Touchable
      onPress={() => navigation.navigate('PersonProfile', { userId: person.id })}
      style={styles.person}
    >
      <Avatar person={person} size={56} />
      <AppText variant="secondary" numberOfLines={1}>
        {firstName}
      </AppText>
    </Touchable>
  );
}

export function NearbyPeopleSection() {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const people = listPagedItems(useListNearbyPeopleInfiniteQuery().data);

  return (
    <Section
      title={t('nearby.title')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => navigation.navigate('NearbyPeople'),
      }}
    >
      {people.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.people}
        >
          {people.slice(0, MAX_PERSON_COUNT).map(person => (
            <PersonButton key={person.id} person={person} />
          ))}
        </ScrollView>
      )}
      <SurfaceCard>
        <DiscoverabilitySwitch />
      </SurfaceCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  people: { gap: spacing.md, paddingHorizontal: spacing.lg },
  person: { alignItems: 'center', gap: spacing.xs, maxWidth: 120 },
});
