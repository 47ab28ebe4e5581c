import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorName } from '../../styles/palettes';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** An `IconTile`, an `Avatar` or a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, titleColor, subtitle, leading, trailing, onPress }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];

  const content = (
    <>
      {leading}
      <View style={[styles.text, isLargeText && styles.wideText]}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Chevron />)}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xs },
  text: { flex: 1 },
  // Moves a wide `trailing` element to the next line.
  wideText: { minWidth: '55%' },
});
