import type { Tokens } from '@food-delivery/domain';
import axios, {
  CanceledError,
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { TokenKeeper, type TokenStorage } from './tokenKeeper';

const REQUEST_TIMEOUT_MS = 10_000;

interface SignedRequest extends InternalAxiosRequestConfig {
  signedWith?: { token: string | null; generation: number };
  repeated?: boolean;
}

export interface Client {
  http: AxiosInstance;
  tokens: TokenKeeper;
}

/** An axios client that signs its calls, and answers a 401 with one refresh and one repeat. */
export function createClient(serverUrl: string, storage: TokenStorage): Client {
  const http = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const tokens = new TokenKeeper(storage, async (refreshToken) => {
    const reply = await http.post<Tokens>('/auth/refresh', { refreshToken });
    return reply.data;
  });

  /** Nothing asked for by one account may reach the screens of the next. */
  function dropIfOutlived({ signedWith }: SignedRequest): void {
    if (signedWith && signedWith.generation !== tokens.generation) {
      throw new CanceledError('The account has changed.');
    }
  }

  http.interceptors.request.use(async (request: SignedRequest) => {
    if (request.url?.startsWith('/auth/')) return request;
    dropIfOutlived(request);
    const token = (await tokens.signIn())?.token ?? null;
    request.signedWith = { token, generation: tokens.generation };
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });

  http.interceptors.response.use(
    (response) => {
      dropIfOutlived(response.config);
      return response;
    },
    async (thrown: unknown) => {
      if (!isAxiosError(thrown) || !thrown.config) throw thrown;
      const request: SignedRequest = thrown.config;
      dropIfOutlived(request);
      if (
        thrown.response?.status !== 401 ||
        !request.signedWith ||
        request.repeated ||
        !(await tokens.renew(request.signedWith.token))
      ) {
        throw thrown;
      }
      request.repeated = true;
      return http.request(request);
    },
  );

  return { http, tokens };
}
