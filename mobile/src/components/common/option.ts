import type { IconName } from './Icon';

/** One choice of a chip group, segmented control or select field. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}
