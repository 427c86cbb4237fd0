import type {
  Availability,
  Instant,
  Page,
  Store,
  Uuid,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { SqlPool } from '../database/sql-pool';
import { notFound } from '../errors/api-error';
import { readCursor, toPage } from '../input/paging';
import type { StoreQueryDto } from './dto/store-query.dto';
import { availabilitySql, STORE_DOCUMENT } from './store-document';

const IN_SCOPE = '($1::uuid is null or s.owner_id = $1)';

/** Reads stores with their availability. `owner` limits a read to one vendor's; null is everyone's. */
@Injectable()
export class StoreReader {
  constructor(private readonly sql: SqlPool) {}

  async one(owner: Uuid | null, id: Uuid): Promise<Store> {
    const [store] = await this.many(owner, [id]);
    if (!store) throw notFound('store');
    return store;
  }

  async many(owner: Uuid | null, ids: Uuid[]): Promise<Store[]> {
    const { rows } = await this.sql.query<{ store: Store }>(
      `select ${STORE_DOCUMENT} as store from stores s
       where ${IN_SCOPE} and s.id = any ($2::uuid[]) order by s.created_at, s.id`,
      [owner, ids],
    );
    return rows.map((row) => row.store);
  }

  /** Newest first. The page is cut before any store's look-ahead is computed. */
  async page(owner: Uuid | null, query: StoreQueryDto): Promise<Page<Store>> {
    const [afterTime, afterId] =
      readCursor(query.cursor, ['instant', 'uuid']) ?? [];
    const { rows } = await this.sql.query<{ store: Store }>(
      `select ${STORE_DOCUMENT} as store from stores s
       where s.id = any (array(
         select s.id from stores s join profiles owner on owner.id = s.owner_id
         where ${IN_SCOPE}
           and ($2::store_status is null or s.status = $2)
           and ($3::island is null or s.island = $3)
           and ($4::text is null
             or strpos(folded(concat_ws(' ', s.name, owner.full_name, owner.email)), folded($4)) > 0)
           and ($5::timestamptz is null or (s.created_at, s.id) < ($5, $6::uuid))
         order by s.created_at desc, s.id desc limit $7
       ))
       order by s.created_at desc, s.id desc`,
      [
        owner,
        query.status,
        query.island,
        query.q || null,
        afterTime,
        afterId,
        query.limit + 1,
      ],
    );
    return toPage(
      rows,
      query.limit,
      ({ store }) => [store.created_at, store.id],
      ({ store }) => store,
    );
  }

  async availability(
    owner: Uuid | null,
    id: Uuid,
    at?: Instant,
  ): Promise<Availability> {
    const { rows } = await this.sql.query<{ availability: Availability }>(
      `select ${availabilitySql('coalesce($3, platform_now())')} as availability
       from stores s where ${IN_SCOPE} and s.id = $2`,
      [owner, id, at],
    );
    if (!rows[0]) throw notFound('store');
    return rows[0].availability;
  }
}
