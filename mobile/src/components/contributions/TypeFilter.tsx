import type { FeedItemType } from '@nabura/domain/feed';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../common/ChipGroup';

interface TypeFilterProps<Type> {
  types: readonly Type[];
  /** Null shows every type. */
  value: Type | null;
  onChange: (type: Type | null) => void;
  isFloating?: boolean;
}

export function TypeFilter<Type extends FeedItemType>({
  types,
  ...chipProps
}: TypeFilterProps<Type>) {
  const { t } = useTranslation(['contributions', 'common']);

  function translateType(type: FeedItemType): string {
    return t(`typeFilters.${type}`);
  }

  const options = [
    { value: null, label: t('common:all') },
    ...types.map(type => ({ value: type, label: translateType(type) })),
  ];
  return <ChipGroup<Type | null> label={t('form.type')} options={options} {...chipProps} />;
}
