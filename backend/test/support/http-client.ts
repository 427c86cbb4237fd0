import request from 'supertest';

export type HttpClient = ReturnType<typeof httpClient>;

/** supertest with fixed headers. Paths leave out `/api`. The address is read at each call, as a restart changes it. */
export function httpClient(
  url: () => string,
  headers: Record<string, string> = {},
) {
  const call =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') =>
    (path: string, body?: object | string) => {
      const test = request(url())[method](`/api${path}`).set(headers);
      return body === undefined ? test : test.send(body);
    };
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}
