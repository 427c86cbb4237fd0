import type {
  Dispute,
  DisputeChange,
  DisputeDetail,
  DisputeQuery,
  NewDispute,
  Page,
  Uuid,
} from '@food-delivery/domain';
import {
  changeDispute,
  fetchDispute,
  fetchDisputes,
  openDispute,
} from '@/services/disputeService';
import { refetchOpenQueries } from '../listeners/queries';
import type { AppThunk } from '../types';
import { answer, api, cursorPaging, type Cursor } from './base';

const disputeQueries = api.injectEndpoints({
  endpoints: (build) => ({
    disputes: build.infiniteQuery<Page<Dispute>, DisputeQuery, Cursor>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({ queryArg, pageParam }) =>
        answer(fetchDisputes({ ...queryArg, cursor: pageParam ?? undefined })),
    }),
    dispute: build.query<DisputeDetail, Uuid>({
      queryFn: (id) => answer(fetchDispute(id)),
    }),
  }),
});

export const { useDisputesInfiniteQuery, useDisputeQuery } = disputeQueries;

export function refetchDisputes(): AppThunk {
  return refetchOpenQueries(
    (name) => name === 'disputes' || name === 'dispute',
  );
}

// Each refetches after a failure too: the change may have been made, by this call or by someone else.

export function reportProblem(report: NewDispute): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    openDispute(report).finally(() => dispatch(refetchDisputes()));
}

export function saveDisputeChange(
  id: Uuid,
  change: DisputeChange,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const saved = await changeDispute(id, change);
      dispatch(disputeQueries.util.updateQueryData('dispute', id, () => saved));
    } finally {
      dispatch(refetchDisputes());
    }
  };
}
