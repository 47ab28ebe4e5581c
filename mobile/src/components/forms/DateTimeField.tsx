import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters, useLanguage } from '../../hooks/useFormatters';
import type { DatePickerOptions } from '../../platform/datePicker';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../sheets/Sheet';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { ValueButton } from './ValueButton';

type PickerMode = DatePickerOptions['mode'];

interface DateTimeFieldProps extends FieldProps {
  /** ISO 8601. */
  value: string;
  onChange: (value: string) => void;
}

/** Builds the instant from local calendar fields, so the offset is that of the chosen day. */
function combineDateAndTime(date: Date, time: Date): Date {
  const [year, month, day] = [date.getFullYear(), date.getMonth(), date.getDate()];
  return new Date(year, month, day, time.getHours(), time.getMinutes());
}

export function DateTimeField({ value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { datePicker } = usePlatform();
  const { colorScheme } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const language = useLanguage();
  const [sheetMode, setSheetMode] = useState<PickerMode | null>(null);
  const currentDate = new Date(value);

  function applySelection(mode: PickerMode, selection: Date) {
    const combinedDate =
      mode === 'date'
        ? combineDateAndTime(selection, currentDate)
        : combineDateAndTime(currentDate, selection);
    onChange(combinedDate.toISOString());
  }

  const [openPicker] = useAsyncAction(async (mode: PickerMode) => {
    if (datePicker.presentation === 'view') {
      setSheetMode(mode);
      return;
    }

    const selection = await datePicker.openDialog({ mode, value: currentDate });
    if (selection) {
      applySelection(mode, selection);
    }
  });

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <ValueButton
          label={`${fieldProps.label}, ${t('dateTime.date')}`}
          valueText={formatDate(value, { weekday: 'short' })}
          icon="calendar-outline"
          isInvalid={!!fieldProps.error}
          onPress={() => openPicker('date')}
          style={styles.date}
        />
        <ValueButton
          label={`${fieldProps.label}, ${t('dateTime.time')}`}
          valueText={formatTime(value)}
          icon="time-outline"
          isInvalid={!!fieldProps.error}
          onPress={() => openPicker('time')}
        />
      </View>
      {sheetMode && datePicker.presentation === 'view' && (
        <Sheet title={fieldProps.label} hasOwnGestures onDismiss={() => setSheetMode(null)}>
          <View style={styles.picker}>
            <datePicker.DatePickerView
              mode={sheetMode}
              value={currentDate}
              language={language}
              colorScheme={colorScheme}
              accessibilityLabel={t(`dateTime.${sheetMode}`)}
              onChange={selection => applySelection(sheetMode, selection)}
            />
          </View>
          <PillButton label={t('actions.done')} onPress={() => setSheetMode(null)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 1, flexShrink: 1 },
  picker: { alignItems: 'center' },
});
