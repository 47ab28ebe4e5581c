import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setOperatingSystem } from '../../../test/native/fakes/operatingSystem';
import { createDatePicker } from './dateTimePicker';

const INITIAL_DATE = new Date('2027-05-15T09:30:00Z');
const PICKED_DATE = new Date('2027-06-01T09:30:00Z');

function openAndroidDialog(simulateDialog) {
  setOperatingSystem('android');
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(simulateDialog);
  return createDatePicker().openDialog({ mode: 'date', value: INITIAL_DATE });
}

test('the Android dialog resolves with the picked date', async () => {
  expect(await openAndroidDialog(dialog => dialog.onValueChange({}, PICKED_DATE))).toBe(
    PICKED_DATE,
  );
});

test('the Android dialog resolves with null when it is dismissed', async () => {
  expect(await openAndroidDialog(dialog => dialog.onDismiss())).toBeNull();
});

test('the Android dialog rejects when it cannot open', async () => {
  const result = openAndroidDialog(dialog => dialog.onError(new Error('No activity')));

  await expect(result).rejects.toThrow('No activity');
});

test('the iOS view reports the picked date', () => {
  const { DatePickerView } = createDatePicker();
  const onChange = jest.fn();
  render(
    <DatePickerView
      mode="date"
      value={INITIAL_DATE}
      language="nl"
      colorScheme="dark"
      accessibilityLabel="Start"
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByLabelText('Start'), 'change', {
    nativeEvent: { timestamp: PICKED_DATE.getTime() },
  });

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
