import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';

export interface Call {
  method: string;
  path: string;
  /** The route's `:names`. */
  params: Record<string, string>;
  query: Record<string, string>;
  body: ReturnType<typeof JSON.parse>;
  headers: Record<string, string>;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

/** A reply with an error status, such as `refusal(422, { fields })`. */
export const refusal = (status: number, body: object = {}) =>
  new Refusal(status, { code: `e${status}`, message: 'Refused.', ...body });
/** No reply comes, and the client gives up at its timeout. */
export const TIMEOUT = Symbol('timeout');
export const NETWORK_ERROR = Symbol('network error');

type Reply = ((call: Call) => unknown) | object | symbol | null;

function match(route: string, { method, path }: Pick<Call, 'method' | 'path'>) {
  const names = [...route.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const found = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(
    `${method} ${path}`,
  );
  return found && Object.fromEntries(names.map((n, i) => [n, found[i + 1]]));
}

const wait = (ms: number) => new Promise((done) => setTimeout(done, ms));

/** An axios adapter that answers from canned replies. Routes read `'GET /orders/:id'`; the latest added wins. */
export class FakeAdapter {
  /** How long each reply takes to come back. */
  delayMs = 0;
  down = false;
  private log: Call[] = [];
  private routes: { route: string; reply: Reply; once?: boolean }[] = [];

  on(route: string, reply: Reply) {
    this.routes.unshift({ route, reply });
  }

  once(route: string, reply: Reply) {
    this.routes.unshift({ route, reply, once: true });
  }

  calls(route: string): Call[] {
    return this.log.filter((call) => match(route, call));
  }

  reset() {
    Object.assign(this, { delayMs: 0, down: false, log: [], routes: [] });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const call: Call = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      params: {},
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    this.log.push(call);
    const reply = this.down ? NETWORK_ERROR : await this.answer(call);
    const failed = reply instanceof Refusal;
    const text = JSON.stringify(failed ? reply.body : reply);

    if (reply === TIMEOUT || this.delayMs >= config.timeout!) {
      await wait(config.timeout!);
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    }
    if (this.delayMs > 0) await wait(this.delayMs);
    if (config.signal?.aborted) throw new CanceledError();
    if (reply === NETWORK_ERROR) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const status = failed ? reply.status : 200;
    const response = {
      status,
      statusText: '',
      headers: {},
      config,
      data: text,
    };
    if (failed) throw new AxiosError('Refused', 'ERR', config, {}, response);
    return response;
  };

  private answer(call: Call) {
    const entry = this.routes.find(({ route }) => match(route, call));
    if (!entry) return refusal(404);
    if (entry.once) this.routes.splice(this.routes.indexOf(entry), 1);
    call.params = match(entry.route, call)!;
    return typeof entry.reply === 'function' ? entry.reply(call) : entry.reply;
  }
}
