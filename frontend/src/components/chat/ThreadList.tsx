import type { ThreadKind } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import type { EmptyStateProps } from '@/components/ui/States';
import { pagesOf } from '@/hooks/pagesOf';
import { useThreadsInfiniteQuery } from '@/store/queries/chat';
import { ThreadRow } from './ThreadRow';

type ThreadListProps = {
  kind?: ThreadKind;
  empty: EmptyStateProps;
  header?: ReactNode;
};

export function ThreadList({ kind, ...rest }: ThreadListProps) {
  const threads = useThreadsInfiniteQuery({ kind });
  return (
    <PagedList
      {...pagesOf(threads)}
      {...rest}
      keyOf={({ id }) => id}
      renderItem={(thread) => <ThreadRow thread={thread} />}
    />
  );
}
