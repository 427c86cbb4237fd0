import type { PublicStore, Store } from '@food-delivery/domain';

/** The `Availability` of the row `s` at an instant, which is itself an SQL expression. */
export function availabilitySql(at: string): string {
  return `(
    select json_build_object(
      'accepting', reason is null, 'reason', reason, 'accepting_at', wire_instant(accepting_at),
      'open', open, 'next_open', wire_instant(next_open), 'next_close', wire_instant(next_close)
    ) from store_availability(s, ${at})
  )`;
}

/** The `Store` of the row `s`. What has run out is left out, whether or not the sweep has got to it. */
export const STORE_DOCUMENT = `(
  select row_to_json(document) from (
    select s.id, s.version, s.owner_id, owner.full_name as owner_name, owner.email as owner_email,
      s.name, s.island, s.address, s.category, s.logo_url, s.document_urls, s.phone,
      s.status, s.rejection_reason,
      case when s.pause_until > platform_now() then wire_instant(s.pause_until) end as pause_until,
      s.paused_indefinitely,
      coalesce(s.admin_pause_reason, s.island_pause_reason) as admin_pause_reason,
      case
        when s.admin_pause_reason is not null then 'store'
        when s.island_pause_reason is not null then 'island'
      end as admin_pause_scope,
      s.auto_pause_reason, s.pause_when_unheard, s.pause_after_timeouts, s.usual_prep_minutes,
      case when s.busy_until > platform_now() then s.busy_minutes else 0 end as busy_minutes,
      case when s.busy_until > platform_now() then wire_instant(s.busy_until) end as busy_until,
      s.min_order::text, s.commission_rate::text, s.rating::text,
      wire_instant(s.created_at) as created_at,
      ${availabilitySql('platform_now()')} as availability,
      exists (select from opening_hours where store_id = s.id) as has_hours,
      (
        select label from special_hours where store_id = s.id and day = island_date(platform_now())
      ) as special_label
    from profiles owner where owner.id = s.owner_id
  ) document
)`;

/** Names each field, so that one added to `Store` stays private until it is listed here. */
export function toPublicStore(store: Store): PublicStore {
  return {
    id: store.id,
    name: store.name,
    island: store.island,
    address: store.address,
    category: store.category,
    logo_url: store.logo_url,
    phone: store.phone,
    usual_prep_minutes: store.usual_prep_minutes,
    busy_minutes: store.busy_minutes,
    busy_until: store.busy_until,
    min_order: store.min_order,
    rating: store.rating,
    availability: store.availability,
    special_label: store.special_label,
  };
}
