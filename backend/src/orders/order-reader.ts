import type { Page, TimelineEntry, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { SqlPool } from '../database/sql-pool';
import { invalid, notFound } from '../errors/api-error';
import { readCursor, toPage } from '../input/paging';
import type { OrderQueryDto } from './dto/order-query.dto';
import type { JsonText } from './json-text';

interface ListedOrder {
  cursor_at: string;
  cursor_number: number;
  document: JsonText;
}

/** `owner` is the caller's `scopeOwner`: null sees every order. */
@Injectable()
export class OrderReader {
  constructor(private readonly sql: SqlPool) {}

  async one(owner: Uuid | null, id: Uuid): Promise<JsonText> {
    const { rows } = await this.sql.query<{ document: JsonText }>({
      text: 'select document from order_documents where id = $2 and ($1::uuid is null or owner_id = $1)',
      values: [owner, id],
    });
    if (!rows[0]) throw notFound('order');
    return rows[0].document;
  }

  async list(owner: Uuid | null, query: OrderQueryDto): Promise<JsonText> {
    if (query.from && query.to && query.from > query.to) {
      throw invalid({ to: 'The last day cannot come before the first.' });
    }
    const after = readCursor(query.cursor, ['instant', 'integer']);
    const { rows } = await this.sql.query<ListedOrder>({
      name: 'list_orders',
      text: 'select * from list_orders($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)',
      values: [
        owner,
        query.store_id,
        query.island,
        query.status && [...new Set(query.status)],
        query.from,
        query.to,
        query.q || null,
        query.done_since,
        after?.[0],
        after?.[1],
        query.limit + 1,
      ],
    });
    const { items, next_cursor } = toPage(
      rows,
      query.limit,
      (row) => [row.cursor_at, String(row.cursor_number)],
      (row) => row.document,
    );
    return `{"items":[${items.join(',')}],"next_cursor":${JSON.stringify(next_cursor)}}`;
  }

  async timeline(owner: Uuid | null, id: Uuid): Promise<Page<TimelineEntry>> {
    await this.one(owner, id);
    const { rows } = await this.sql.query<TimelineEntry>(
      `select kind, wire_instant(at) as at, by, minutes, reason
       from order_timelines entry where order_id = $1 order by entry.at, step`,
      [id],
    );
    return { items: rows, next_cursor: null };
  }
}
