import { format, isValid, parseISO } from 'date-fns';

import type { DatePickerViewProps } from '../../../mobile/src/platform/datePicker';

export function DatePickerView({ mode, value, accessibilityLabel, onChange }: DatePickerViewProps) {
  const inputValues = {
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  };

  function handleChange(text: string) {
    const changedInputs = { ...inputValues, [mode]: text };
    const changedValue = parseISO(`${changedInputs.date}T${changedInputs.time}`);
    if (text !== '' && isValid(changedValue)) {
      onChange(changedValue);
    }
  }

  return (
    <input
      className="date-picker"
      type={mode}
      aria-label={accessibilityLabel}
      value={inputValues[mode]}
      onChange={event => handleChange(event.target.value)}
    />
  );
}
