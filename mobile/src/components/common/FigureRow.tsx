import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

interface FigureRowProps {
  figures: { value: string; label: string }[];
  isLarge?: boolean;
}

/** Key figures side by side, each above its label. */
export function FigureRow({ figures, isLarge = false }: FigureRowProps) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant={isLarge ? 'title' : 'heading'} align="center">
            {value}
          </AppText>
          <AppText variant="secondary" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '22%' },
});
