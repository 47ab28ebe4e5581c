import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import type { ResponsePage } from './responsePages';

const STATUS_ICONS = { draftSaved: 'checkmark', preview: 'eye-outline' } satisfies Record<
  string,
  IconName
>;

export type FormStatus = keyof typeof STATUS_ICONS;

interface FormProgressProps {
  page: ResponsePage;
  questionCount: number;
  fraction: number;
  status: FormStatus | null;
}

export function FormProgress({ page, questionCount, fraction, status }: FormProgressProps) {
  const { t } = useTranslation('questionnaires');

  // With large text the status would add a line, and move the answers after the first tap.
  const hasStatusText = !useIsLargeText();
  const label =
    page.type === 'question'
      ? t('form.pages.question', { number: page.questionNumber, total: questionCount })
      : t(`form.pages.${page.type}`);

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={label} />
      <View style={styles.row}>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        {status && (
          <View accessible role="img" aria-label={t(`form.${status}`)} style={styles.status}>
            <Icon name={STATUS_ICONS[status]} size={hasStatusText ? 16 : 28} color="textMuted" />
            {hasStatusText && (
              <AppText variant="secondary" color="textMuted">
                {t(`form.${status}`)}
              </AppText>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
