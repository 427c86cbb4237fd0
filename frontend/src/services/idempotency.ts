import { randomUUID } from 'expo-crypto';
import { toFailure } from './failure';
import { http } from './http';

/** The keys of requests whose effect is not known yet. */
const openKeys = new Map<string, string>();

/**
 * Until the server has taken or refused it, the same request goes out under the same idempotency
 * key. So a double tap, or a retry after a lost reply, has one effect.
 * `basis` is what the user saw when asking: once that changes, the same body is a new request.
 */
export async function postOnce<Reply>(
  path: string,
  body: object,
  basis?: unknown,
): Promise<Reply> {
  const intent = JSON.stringify([path, body, basis]);
  const key = openKeys.get(intent) ?? randomUUID();
  openKeys.set(intent, key);
  try {
    const { data } = await http.post<Reply>(path, body, {
      headers: { 'Idempotency-Key': key },
    });
    openKeys.delete(intent);
    return data;
  } catch (thrown) {
    const { status } = toFailure(thrown);
    if (status === 404 || status === 409 || status === 422)
      openKeys.delete(intent);
    throw thrown;
  }
}
