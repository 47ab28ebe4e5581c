import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { TextLink } from './TextLink';
import type { LabelledAction } from './TextLink';

interface BannerProps {
  title: string;
  message?: string | null;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'brand',
  icon = 'information-circle-outline',
  action,
  style,
}: BannerProps) {
  const backgroundColor = useTheme().tones[tone].background;

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon isInline name={icon} size={20} tone={tone} />
      <View style={styles.content}>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {!!message && <AppText variant="secondary">{message}</AppText>}
        {action && <TextLink {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
