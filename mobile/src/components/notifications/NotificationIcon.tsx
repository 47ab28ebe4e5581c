import type { Notification } from '@nabura/domain/notifications';
import { View } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { NOTIFICATION_APPEARANCES } from './notificationAppearances';

/** The person who acted, marked with what they did, or else the tile of the kind. */
export function NotificationIcon({ notification }: { notification: Notification }) {
  const styles = useStyles();
  const appearance = NOTIFICATION_APPEARANCES[notification.kind];
  if (!notification.actor) {
    return <IconTile {...appearance} />;
  }

  return (
    <View>
      <Avatar person={notification.actor} size={sizes.tile} />
      <View style={styles.emblem}>
        <Icon name={appearance.icon} size={11} color="background" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  emblem: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.xl,
    height: spacing.xl,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.link,
  },
}));
