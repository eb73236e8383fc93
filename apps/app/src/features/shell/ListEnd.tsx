import { Unreachable } from '@teamgoals/sync';
import type { ReactNode } from 'react';
import { messageOf } from '@/data/messageOf';
import type { Paging } from '@/data/usePages';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Note } from '@/ui/Note';

type ListEndProps = { paging: Paging; isEmpty: boolean; empty?: ReactNode };

/** What stands under a paged list: that it is loading, why it stops short, or that it is empty. */
export function ListEnd({ paging, isEmpty, empty }: ListEndProps) {
  if (paging.isComplete) return isEmpty ? empty : null;
  if (!paging.error) return paging.isLoading ? <LoadingState /> : null;

  return !isEmpty && paging.error instanceof Unreachable ? (
    <Note text="There may be more. It will load when the server is back in reach." />
  ) : (
    <ErrorState message={messageOf(paging.error)} onRetry={paging.retry} />
  );
}
