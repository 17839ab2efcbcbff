import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryPlaceholderProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Replaces the skeleton. */
  placeholder?: ReactNode;
}

/** The loading or error state of a query that has no data. */
export function QueryPlaceholder({
  query,
  placeholder = <Skeleton />,
}: QueryPlaceholderProps<unknown>) {
  return query.error === null ? (
    placeholder
  ) : (
    <ErrorState error={query.error} onRetry={query.refetch} />
  );
}

/** Renders a query's data, or its placeholder until there is any. */
export function QueryContent<Data>({
  children,
  ...props
}: QueryPlaceholderProps<Data> & { children: (data: Data) => ReactNode }) {
  return props.query.data === undefined ? (
    <QueryPlaceholder {...props} />
  ) : (
    children(props.query.data)
  );
}
