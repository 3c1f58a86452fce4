import type { ReactElement, ReactNode } from 'react';

import { isAccessError } from '../../api/errors';
import { AppBar } from '../AppBar';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { useRefetchOnResume } from '../useRefetchOnResume';
import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface QueryScreenProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** The app bar's title until the record is available. */
  title: string;
  onBack: () => void;
  skeleton?: SkeletonShape;
  /** Renders everything inside `Screen`, including its own app bar or hero. */
  children: (data: Data) => ReactNode;
}

/** A screen that shows one query's record, with its loading, offline and error states. */
export function QueryScreen<Data>({
  query,
  title,
  onBack,
  skeleton = 'detail',
  children,
}: QueryScreenProps<Data>): ReactElement {
  const { currentData, error, isFetching, refetch } = query;
  useRefetchOnResume(refetch);
  if (currentData !== undefined && !isAccessError(error)) {
    return <Screen>{children(currentData)}</Screen>;
  }
  return (
    <Screen>
      <AppBar title={title} onBack={onBack} />
      <ScrollBody>
        {error && !isFetching ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton shape={skeleton} />
        )}
      </ScrollBody>
    </Screen>
  );
}
