import type { Person } from '@nabura/domain/users';
import { useTranslation } from 'react-i18next';

/** Returns the name to show for `person`, which is null for a former member. */
export function usePersonName(person: Person | null): string {
  const { t } = useTranslation();

  if (!person) {
    return t('person.formerMember');
  }
  return person.displayName || t('person.unnamed');
}
