import { MAX_QUESTION_COUNT } from '@nabura/domain/questions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';

interface QuestionToolbarProps {
  index: number;
  questionCount: number;
  onMove: (newIndex: number) => void;
  onDuplicate: () => void;
  onRemove: () => void;
}

export function QuestionToolbar({
  index,
  questionCount,
  onMove,
  onDuplicate,
  onRemove,
}: QuestionToolbarProps) {
  const { t } = useTranslation('questionnaires');

  return (
    <>
      <Divider />
      <View style={styles.toolbar}>
        <IconButton
          icon="arrow-up"
          label={t('builder.moveUp')}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('builder.moveDown')}
          isDisabled={index === questionCount - 1}
          onPress={() => onMove(index + 1)}
        />
        <View style={styles.spacer} />
        <IconButton
          icon="copy-outline"
          label={t('builder.duplicateQuestion')}
          isDisabled={questionCount >= MAX_QUESTION_COUNT}
          onPress={onDuplicate}
        />
        <IconButton icon="trash-outline" label={t('builder.removeQuestion')} onPress={onRemove} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs, margin: -spacing.sm },
  spacer: { flex: 1 },
});
