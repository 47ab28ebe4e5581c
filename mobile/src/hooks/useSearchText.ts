import { searchTextSchema } from '@nabura/domain/primitives';

import { useDebouncedValue } from './useDebouncedValue';

/** Returns the `q` parameter for typed text, or undefined while the text is too short. */
export function useSearchText(typedText: string): string | undefined {
  return searchTextSchema.safeParse(useDebouncedValue(typedText)).data;
}
