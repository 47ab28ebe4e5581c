import type { ReactNode } from 'react';

import { hasFailureCode } from '../../api/failures';
import { ScrollContent } from '../layout/ScrollContent';
import { ErrorView } from './ErrorView';
import { DetailSkeleton } from './Skeletons';

/** The part of a query hook's result that the state views need. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown above the skeleton and the error, for a screen whose content brings its own header. */
  placeholderHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The body of a screen that shows one resource. Cached data wins over any error but a refusal. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  placeholderHeader,
  children,
}: QueryViewProps<Data>) {
  const { currentData, error, isError, refetch } = query;
  const isRefused = hasFailureCode(error, 'not_found') || hasFailureCode(error, 'forbidden');

  if (currentData !== undefined && !isRefused) {
    return children(currentData);
  }
  return (
    <>
      {placeholderHeader}
      <ScrollContent>
        {isError || isRefused ? <ErrorView error={error} onRetry={refetch} /> : skeleton}
      </ScrollContent>
    </>
  );
}
