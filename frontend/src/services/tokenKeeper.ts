import type { Tokens, Uuid } from '@food-delivery/domain';
import { toFailure } from './failure';

export interface SavedSignIn extends Tokens {
  accountId: Uuid;
}

export interface TokenStorage {
  read(): Promise<SavedSignIn | null>;
  write(signIn: SavedSignIn | null): Promise<void>;
  /** Hears another tab's writes. */
  watch?(listener: () => void): void;
}

/** Holds this device's sign-in, and renews its token. */
export class TokenKeeper {
  /** Changes whenever the account does, so that a reply meant for the last one can be told apart. */
  generation = 0;
  /** Called when the server refuses to renew the sign-in. */
  onEnded: () => void = () => undefined;

  /** Undefined until the storage has been read. */
  private held: SavedSignIn | null | undefined;
  private renewal: Promise<string | null> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: TokenStorage,
    private readonly exchange: (refreshToken: string) => Promise<Tokens>,
  ) {}

  readonly currentToken = (): string | null => this.held?.token ?? null;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Rejects while the storage can't be read, as on a phone not yet unlocked. That is no sign-out. */
  async signIn(): Promise<SavedSignIn | null> {
    return this.held === undefined ? this.reload() : this.held;
  }

  async reload(): Promise<SavedSignIn | null> {
    const before = this.held;
    const saved = await this.storage.read();
    if (this.held === before) this.hold(saved);
    return this.held ?? null;
  }

  async save(signIn: SavedSignIn | null): Promise<void> {
    this.hold(signIn);
    await this.storage.write(signIn);
  }

  /** A token to use in place of a refused one, or null once the sign-in is over. Rejects when the server can't say. */
  renew(refused: string | null): Promise<string | null> {
    this.renewal ??= this.replaceToken(refused).finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  private async replaceToken(refused: string | null): Promise<string | null> {
    // Another tab, or an earlier call, may have renewed it already.
    const signIn = await this.reload();
    if (!signIn) return this.end();
    if (signIn.token !== refused) return signIn.token;

    const generation = this.generation;
    const tokens = await this.exchange(signIn.refreshToken).catch(
      (thrown: unknown) => {
        const { kind, status } = toFailure(thrown);
        if (kind === 'refused' && status === 401) return null;
        throw thrown;
      },
    );
    const latest = await this.reload();
    if (this.generation !== generation || !latest) return null;
    if (latest.token !== signIn.token) return latest.token;
    if (!tokens) return this.end();
    await this.save({ ...signIn, ...tokens });
    return tokens.token;
  }

  private async end(): Promise<null> {
    const forgotten = this.save(null);
    this.onEnded();
    await forgotten;
    return null;
  }

  private hold(signIn: SavedSignIn | null): void {
    if (this.held && this.held.accountId !== signIn?.accountId) {
      this.generation += 1;
      this.renewal = null;
    }
    this.held = signIn;
    this.listeners.forEach((listener) => listener());
  }
}
