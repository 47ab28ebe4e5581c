import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface MapActionsProps {
  bottomInset: number;
  isLocating: boolean;
  onLocate: () => void;
  onAdd: () => void;
}

export function MapActions({ bottomInset, isLocating, onLocate, onAdd }: MapActionsProps) {
  const { t } = useTranslation(['map', 'contributions']);
  const styles = useStyles();

  return (
    <View style={[styles.actions, { bottom: bottomInset + spacing.lg }]}>
      <IconButton
        variant="floating"
        icon="locate-outline"
        label={t('locate')}
        isLoading={isLocating}
        onPress={onLocate}
      />
      <Touchable
        aria-label={t('contributions:form.createTitle')}
        onPress={onAdd}
        style={styles.addButton}
      >
        <Icon name="add" size={30} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadow }) => ({
  actions: {
    position: 'absolute',
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadow,
  },
}));
