import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { joinFacts } from '../../i18n/formatters';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { SurfaceCard } from '../common/SurfaceCard';
import { StreetDrawing } from '../drawings/StreetDrawing';

const AVATAR_SIZE = 76;

export function ProfileCard() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatInstant } = useFormatters();
  const user = useCurrentUser();
  const projectCount = useJoinedProjects()?.length ?? 0;
  const month = formatInstant(user.createdAt, { month: 'long', year: 'numeric' });

  return (
    <SurfaceCard isFlush>
      <View style={styles.cover}>
        <View style={styles.drawing}>
          <StreetDrawing crop="wide" />
        </View>
      </View>
      <View style={styles.content}>
        <View style={styles.avatar}>
          <Avatar person={user} size={AVATAR_SIZE} />
        </View>
        <View style={styles.identity}>
          <View style={styles.text}>
            <AppText variant="heading">{user.displayName}</AppText>
            <AppText variant="secondary" color="textMuted">
              {joinFacts(
                t('memberSince', { month }),
                projectCount > 0 && t('projectCount', { count: projectCount }),
              )}
            </AppText>
          </View>
          <IconButton
            icon="create-outline"
            label={t('edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
      </View>
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The drawing is taller than the cover, which therefore shows the sky and the gables.
  cover: { width: '100%', aspectRatio: 3.3, overflow: 'hidden' },
  drawing: { position: 'absolute', width: '100%', aspectRatio: 1.73 },
  identity: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  text: { flex: 1, gap: 2 },
  content: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE * 0.6,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: AVATAR_SIZE,
    backgroundColor: colors.surface,
  },
}));
