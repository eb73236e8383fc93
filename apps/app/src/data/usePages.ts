import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Source } from './refreshing';

export interface Page<Node> {
  nodes: Node[];
  pageInfo: { hasNextPage: boolean; endCursor: string | null };
}

export const PAGE_INFO = 'pageInfo { hasNextPage endCursor }';

interface PagesOptions<Node> {
  queryKey: unknown[];
  read(after: string | null): Promise<Page<Node>>;
  dependsOn?: Source[] | undefined;
  enabled?: boolean | undefined;
}

/** How far a list has come, for the part that stands at its end. */
export interface Paging {
  isLoading: boolean;
  /** The server has said that there is no more. */
  isComplete: boolean;
  error: Error | null;
  loadMore(): void;
  retry(): void;
}

/** A list that the server gives 50 at a time. */
export function usePages<Node>({ queryKey, read, dependsOn, enabled = true }: PagesOptions<Node>) {
  const query = useInfiniteQuery({
    queryKey,
    enabled,
    meta: { dependsOn },
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => read(pageParam),
    getNextPageParam: ({ pageInfo }) => (pageInfo.hasNextPage ? pageInfo.endCursor : undefined),
  });
  const nodes = useMemo(() => query.data?.pages.flatMap((page) => page.nodes) ?? [], [query.data]);

  const paging: Paging = {
    isLoading: query.isLoading || query.isFetchingNextPage,
    isComplete: !!query.data && !query.hasNextPage,
    error: query.error,
    loadMore: () => enabled && query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
    retry: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };

  return { nodes, paging };
}
