import type { Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { ExtractJwt } from 'passport-jwt';
import { ChangeFeed } from '../database/change-feed';
import { SqlPool } from '../database/sql-pool';
import { unauthorized } from '../errors/api-error';
import type { Caller } from './caller';
import { Secrets } from './secrets';

const TOKEN_SECONDS = 15 * 60;
const REMEMBERED_SIGN_INS = 50_000;

interface Claims {
  sub: Uuid;
  role: Caller['role'];
  sid: Uuid;
}

export const bearerToken = ExtractJwt.fromAuthHeaderAsBearerToken();

/**
 * Issues and checks access tokens. A token holds only while its sign-in's row exists. Each process
 * asks about a sign-in once, and forgets the answer when the change feed reports the row's end.
 */
@Injectable()
export class TokenService {
  private readonly jwt: JwtService;
  /** Promises, so that a sign-out also forgets an answer that is still on its way. */
  private readonly answers = new Map<Uuid, Promise<boolean>>();

  constructor(
    secrets: Secrets,
    private readonly sql: SqlPool,
    private readonly feed: ChangeFeed,
  ) {
    this.jwt = new JwtService({
      secretOrKeyProvider: () => secrets.tokenKey,
      signOptions: { algorithm: 'HS256', expiresIn: TOKEN_SECONDS },
      verifyOptions: { algorithms: ['HS256'] },
    });
    feed.on('sign_in', (signInId) => this.forget(signInId));
    feed.onResync(() => this.answers.clear());
  }

  issue({ id, role, signInId }: Caller): string {
    return this.jwt.sign<Claims>({ sub: id, role, sid: signInId });
  }

  async verify(token: string | null | undefined): Promise<Caller> {
    const { sub, role, sid } = this.read(token);
    if (!(await this.isLive(sid)))
      throw unauthorized('This device has been signed out.');
    return { id: sub, role, signInId: sid };
  }

  isLive(signInId: Uuid): Promise<boolean> {
    if (!this.feed.listening) return this.lookUp(signInId);
    let answer = this.answers.get(signInId);
    if (!answer) {
      if (this.answers.size >= REMEMBERED_SIGN_INS) this.answers.clear();
      answer = this.lookUp(signInId);
      this.answers.set(signInId, answer);
      answer.catch(() => this.forget(signInId));
    }
    return answer;
  }

  /** For the process that ends a sign-in: its reply can outrun the change feed. */
  forget(signInId: Uuid): void {
    this.answers.delete(signInId);
  }

  private read(token: string | null | undefined): Claims {
    if (!token) throw unauthorized('Sign in first.');
    try {
      return this.jwt.verify<Claims>(token);
    } catch {
      throw unauthorized('The token has expired or is not valid.');
    }
  }

  private async lookUp(signInId: Uuid): Promise<boolean> {
    const { rowCount } = await this.sql.query(
      'select from sign_ins where id = $1',
      [signInId],
    );
    return rowCount === 1;
  }
}
