import { Injectable } from '@nestjs/common';
import { SqlPool } from '../database/sql-pool';
import { Sweeper } from '../database/sweeper';
import { Settings } from '../settings/settings';

const DEADLINE_SWEEP_MS = 1000;
const KEY_SWEEP_MS = 10 * 60 * 1000;

/** The second alert, lateness and expiry of unanswered orders, and the end of old idempotency keys. */
@Injectable()
export class OrderSweeps {
  constructor(sweeper: Sweeper, sql: SqlPool, settings: Settings) {
    sweeper.every('order deadlines', DEADLINE_SWEEP_MS, async () => {
      await sql.query(
        'select sweep_orders(make_interval(secs => $1), make_interval(secs => $2), make_interval(secs => $3))',
        [
          settings.orderReminderSeconds,
          settings.orderLateSeconds,
          settings.orderExpirySeconds,
        ],
      );
    });
    sweeper.every('idempotency keys', KEY_SWEEP_MS, async () => {
      await sql.query(
        "delete from idempotency_keys where created_at < platform_now() - interval '7 days'",
      );
    });
  }
}
