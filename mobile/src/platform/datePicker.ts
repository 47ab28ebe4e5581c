import type { Language } from '@nabura/domain/users';
import type { ComponentType } from 'react';

export interface DatePickerOptions {
  mode: 'date' | 'time';
  value: Date;
}

export interface DatePickerViewProps extends DatePickerOptions {
  language: Language;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: Date) => void;
}

/** Android has a system dialog; iOS has a view, which the app shows in a sheet. */
export type DatePicker =
  | {
      presentation: 'dialog';
      /** Resolves with null when the user cancels. */
      openDialog: (options: DatePickerOptions) => Promise<Date | null>;
    }
  | { presentation: 'view'; DatePickerView: ComponentType<DatePickerViewProps> };
