import type {
  Dispute,
  DisputeChange,
  DisputeDetail,
  DisputeQuery,
  NewDispute,
  Page,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';
import { postOnce } from './idempotency';

export async function fetchDisputes(
  params: DisputeQuery,
): Promise<Page<Dispute>> {
  return (await http.get<Page<Dispute>>('/disputes', { params })).data;
}

export async function fetchDispute(id: Uuid): Promise<DisputeDetail> {
  return (await http.get<DisputeDetail>(`/disputes/${encodeURIComponent(id)}`))
    .data;
}

export async function openDispute(report: NewDispute): Promise<DisputeDetail> {
  return postOnce<DisputeDetail>('/disputes', report);
}

export async function changeDispute(
  id: Uuid,
  change: DisputeChange,
): Promise<DisputeDetail> {
  return (await http.patch<DisputeDetail>(`/disputes/${id}`, change)).data;
}
