import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export function PageHeading({ title, hint }: { title: string; hint: string }) {
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginTop: spacing.md },
});
