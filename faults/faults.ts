import { setTimeout as sleep } from 'node:timers/promises';
import { SILENCE_LIMIT_MS } from '@food-delivery/domain';
import { sqlOn } from '../bench/support/database';
import type { Cluster } from './cluster';

const OUTAGE_MS = 2000;

export interface Fault {
  name: string;
  /** Resolves at recovery: the first moment at which a device could be up to date again. */
  strike(cluster: Cluster): Promise<void>;
  /** Puts things back for the next fault, once the boards have caught up. */
  mend?(cluster: Cluster): Promise<void>;
}

export interface Postgres {
  url: string;
  crash(): Promise<unknown>;
}

export const serverKilled: Fault = {
  name: 'One of two servers killed',
  strike: (cluster) => cluster.killOldest(),
  mend: (cluster) => cluster.addServer(),
};

export const embeddedServerKilled: Fault = {
  name: 'Embedded server killed',
  async strike(cluster) {
    await cluster.killOldest();
    await cluster.addServer();
  },
};

export const postgresCrashed = (postgres: Postgres): Fault => ({
  name: 'PostgreSQL crashed and restarted',
  strike: async () => void (await postgres.crash()),
});

/** New connections are refused meanwhile, so the open ones commit changes that nobody hears. */
export function listenDropped(postgres: Postgres, databaseUrl: string): Fault {
  const sql = sqlOn(postgres.url);
  const database = new URL(databaseUrl).pathname.slice(1);
  return {
    name: 'LISTEN dropped for 2 s',
    async strike() {
      await sql(`alter database ${database} allow_connections false`);
      const dropped = await sql(
        "select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'food-delivery-listen'",
      );
      if (dropped.length === 0)
        throw new Error('No LISTEN connection was found.');
      await sleep(OUTAGE_MS);
      await sql(`alter database ${database} allow_connections true`);
    },
  };
}

export const linksCut: Fault = {
  name: 'Every connection cut, none for 2 s',
  async strike({ proxy }) {
    proxy.refusing = true;
    proxy.links.forEach((link) => link.cut());
    await sleep(OUTAGE_MS);
    proxy.refusing = false;
  },
};

export const linksStalled: Fault = {
  name: 'Every connection stalled for 2 s, then half cut',
  async strike({ proxy }) {
    const links = [...proxy.links];
    links.forEach((link) => link.stall());
    await sleep(OUTAGE_MS);
    links.forEach((link, n) => (n % 2 ? link.cut() : link.release()));
  },
};

/** Nothing ends this one: each device has to notice the silence. */
export const socketsSilenced: Fault = {
  name: 'Half the sockets stalled for good',
  async strike({ proxy }) {
    const sockets = [...proxy.links].filter((link) => link.isWebSocket);
    sockets.filter((_, n) => n % 2).forEach((link) => link.stall());
    await sleep(SILENCE_LIMIT_MS);
  },
};
