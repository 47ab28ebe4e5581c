import type { Person } from '@nabura/domain/users';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePersonName } from '../../hooks/usePersonName';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Chevron } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';

interface PersonCardProps extends PropsWithChildren {
  person: Person;
  subtitle?: string;
  /** Without it, a press opens the person's profile. */
  onOpenMenu?: () => void;
}

/** `children` are badges beside the name. */
export function PersonCard({ person, subtitle, onOpenMenu, children }: PersonCardProps) {
  const navigation = useNavigation();
  const name = usePersonName(person);

  function openProfile() {
    navigation.navigate('PersonProfile', { userId: person.id });
  }

  return (
    <SurfaceCard onPress={onOpenMenu ?? openProfile} style={styles.card}>
      <Avatar person={person} size={sizes.touchTarget} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          {children}
        </View>
        {!!subtitle && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {onOpenMenu ? <Icon name="ellipsis-horizontal" size={18} color="textMuted" /> : <Chevron />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
