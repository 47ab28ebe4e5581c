import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { PillButton } from '../common/PillButton';
import type { LabelledAction } from '../common/TextLink';

interface FormButtonsProps {
  /** Null on the first page. */
  onBack: (() => void) | null;
  /** Null on the review page, which offers to submit instead. */
  nextAction: LabelledAction | null;
  onSubmit: (options: { shouldStartNext: boolean }) => void;
  isSurvey: boolean;
  isSubmitting: boolean;
}

export function FormButtons({
  onBack,
  nextAction,
  onSubmit,
  isSurvey,
  isSubmitting,
}: FormButtonsProps) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const canStartNext = isSurvey && !nextAction;
  const submitAction = {
    label: t('form.submit'),
    onPress: () => onSubmit({ shouldStartNext: false }),
  };

  return (
    <View style={styles.buttons}>
      {canStartNext && (
        <PillButton
          label={t('form.submitAndStartNext')}
          isDisabled={isSubmitting}
          onPress={() => onSubmit({ shouldStartNext: true })}
        />
      )}
      <View style={styles.row}>
        {onBack && (
          <PillButton
            variant="secondary"
            label={t('common:actions.back')}
            isDisabled={isSubmitting}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <PillButton
          {...(nextAction ?? submitAction)}
          variant={canStartNext ? 'secondary' : 'primary'}
          isDisabled={isSubmitting}
          style={styles.forward}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  back: { flex: 2 },
  forward: { flex: 3 },
});
