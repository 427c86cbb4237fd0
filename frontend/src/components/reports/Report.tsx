import type { ReactNode } from 'react';
import { InlineError } from '@/components/ui/InlineError';
import { LoadState } from '@/components/ui/States';
import { useOffline } from '@/hooks/useOffline';

type ReportProps<Figures> = {
  query: { currentData?: Figures; error?: unknown; refetch: () => unknown };
  children: (figures: Figures) => ReactNode;
};

/** Shows only figures that answer the present query: never another range's or another store's. */
export function Report<Figures>({ query, children }: ReportProps<Figures>) {
  const { currentData, error, refetch } = query;
  const offline = useOffline();
  if (!currentData) return <LoadState error={error} onRetry={refetch} />;
  return (
    <>
      {!offline && <InlineError error={error} onRetry={refetch} />}
      {children(currentData)}
    </>
  );
}
