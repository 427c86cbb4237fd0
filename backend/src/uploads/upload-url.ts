import type { Uuid } from '@food-delivery/domain';

const UPLOAD_URL =
  /^\/api\/uploads\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.jpg$/;

export function uploadUrl(id: Uuid): string {
  return `/api/uploads/${id}.jpg`;
}

export function uploadIdOf(url: unknown): Uuid | undefined {
  return typeof url === 'string' ? UPLOAD_URL.exec(url)?.[1] : undefined;
}
