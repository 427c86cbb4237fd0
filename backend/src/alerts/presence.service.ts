import { randomUUID } from 'node:crypto';
import type { Uuid } from '@food-delivery/domain';
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import { SqlPool } from '../database/sql-pool';
import { Sweeper } from '../database/sweeper';
import { parseDto } from '../input/parse-dto';
import type { Connection } from '../realtime/connection';
import { SocketHub } from '../realtime/socket-hub';
import { HeartbeatDto } from './dto/alert-frames.dto';

const SWEEP_MS = 1000;

/** Tells the database which vendors' devices this process holds, and applies the automatic pause. */
@Injectable()
export class PresenceService
  implements OnModuleInit, BeforeApplicationShutdown
{
  private readonly logger = new Logger(PresenceService.name);
  private readonly lease = randomUUID();
  /** For each sign-in, whether each of its sockets can alert. */
  private readonly devices = new Map<Uuid, Map<Connection, boolean>>();
  private readonly unrecorded = new Set<Uuid>();

  constructor(
    private readonly sql: SqlPool,
    private readonly hub: SocketHub,
    private readonly sweeper: Sweeper,
  ) {}

  onModuleInit(): void {
    this.hub.onFrame('heartbeat', async (connection, data) => {
      if (connection.caller.role !== 'vendor') return;
      const { can_alert } = await parseDto(HeartbeatDto, data);
      this.report(connection, can_alert);
    });
    this.hub.onClose((connection) => this.forget(connection));
    this.sweeper.every('presence', SWEEP_MS, async () => {
      await this.record();
      await this.sql.query('select watch_stores()');
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.sql
      .query('delete from server_leases where id = $1', [this.lease])
      .catch(() =>
        this.logger.warn('This process’s devices will lapse with its lease.'),
      );
  }

  private report(connection: Connection, canAlert: boolean): void {
    const { signInId } = connection.caller;
    const sockets =
      this.devices.get(signInId) ?? new Map<Connection, boolean>();
    if (sockets.get(connection) === canAlert) return;
    this.devices.set(signInId, sockets.set(connection, canAlert));
    this.unrecorded.add(signInId);
  }

  private forget(connection: Connection): void {
    const { signInId } = connection.caller;
    const sockets = this.devices.get(signInId);
    if (!sockets?.delete(connection)) return;
    if (sockets.size === 0) this.devices.delete(signInId);
    this.unrecorded.add(signInId);
  }

  /** Null once the sign-in has no socket here. */
  private canAlert(signInId: Uuid): boolean | null {
    const sockets = this.devices.get(signInId);
    return sockets ? [...sockets.values()].includes(true) : null;
  }

  private async record(): Promise<void> {
    const changed = [...this.unrecorded];
    this.unrecorded.clear();
    try {
      // One transaction, so that no other process sees a new lease without its devices.
      await this.sql.transaction(async (client) => {
        const { rows } = await client.query<{ is_new: boolean }>(
          'select renew_lease($1) as is_new',
          [this.lease],
        );
        const ids = rows[0]?.is_new ? [...this.devices.keys()] : changed;
        if (ids.length === 0) return;
        await client.query('select record_devices($1, $2, $3)', [
          this.lease,
          ids,
          ids.map((id) => this.canAlert(id)),
        ]);
      });
    } catch (error) {
      for (const id of changed) this.unrecorded.add(id);
      throw error;
    }
  }
}
