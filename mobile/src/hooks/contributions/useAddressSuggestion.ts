import type { Position } from '@nabura/domain/geometry';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';

import { useGetAddressQuery } from '../../store/mapApi';
import type { ContributionFormHandle } from './useContributionForm';

/** Fills the address field for `position`. It replaces its own suggestion, never typed text. */
export function useAddressSuggestion(
  form: ContributionFormHandle,
  position: Position | null,
): void {
  const { getValues, setValue } = form;
  const suggestion = useGetAddressQuery(position ?? skipToken).currentData?.address ?? '';
  const previousSuggestion = useRef('');

  useEffect(() => {
    const address = getValues('address') ?? '';
    if (address === '' || address === previousSuggestion.current) {
      setValue('address', suggestion);
    }
    previousSuggestion.current = suggestion;
  }, [suggestion, getValues, setValue]);
}
