import type { ErrorBody, Order } from '@food-delivery/domain';
import { isAxiosError } from 'axios';

const KINDS = ['network', 'timeout', 'refused', 'server', 'unknown'] as const;

/** Every way in which a call can fail, as plain data that the store can hold. */
export interface Failure extends ErrorBody {
  /** `refused` is a 4xx with the server's own `message`. After any other kind, the call may or may not have had its effect. */
  kind: (typeof KINDS)[number];
  status: number | null;
  /** The order as it now stands, when a move was refused with 409. */
  order?: Order;
}

function isFailure(value: unknown): value is Failure {
  return KINDS.some((kind) => kind === (value as Failure | null)?.kind);
}

export function toFailure(thrown: unknown): Failure {
  if (isFailure(thrown)) return thrown;
  if (!isAxiosError<Partial<Failure> | null>(thrown)) {
    const message = thrown instanceof Error ? thrown.message : '';
    return { kind: 'unknown', status: null, code: 'unknown', message };
  }
  if (!thrown.response) {
    const kind = thrown.code === 'ETIMEDOUT' ? 'timeout' : 'network';
    return { kind, status: null, code: kind, message: thrown.message };
  }
  const { status, data } = thrown.response;
  // A proxy or a Wi-Fi portal answers in a shape of its own.
  if (typeof data?.code !== 'string' || typeof data.message !== 'string') {
    return { kind: 'server', status, code: 'server', message: thrown.message };
  }
  return {
    kind: status < 500 ? 'refused' : 'server',
    status,
    code: data.code,
    message: data.message,
    fields: data.fields,
    order: data.order,
  };
}
