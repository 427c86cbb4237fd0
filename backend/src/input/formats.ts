import { parseDate } from '@food-delivery/domain';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** ISO 8601 with a zone, or the way PostgreSQL prints a `timestamptz`. */
const INSTANT =
  /^(\d{4}-\d\d-\d\d)[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)$/;

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && UUID.test(value);
}

export function isInstant(value: unknown): value is string {
  if (typeof value !== 'string') return false;
  // `Date` would take 30 February for a day in March.
  const day = INSTANT.exec(value)?.[1];
  return (
    day !== undefined && parseDate(day).ok && !Number.isNaN(Date.parse(value))
  );
}
