export type Uuid = string;
/** ISO 8601, in UTC. */
export type Instant = string;
/** `YYYY-MM-DD` on the island calendar. */
export type IslandDate = string;
/** `HH:MM` on the island clock. */
export type ClockTime = string;
/** US dollars with two decimals, such as `12.50`. */
export type Money = string;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export interface PageQuery {
  limit?: number;
  cursor?: string;
}

/** Both days are included. */
export interface DateRange {
  from: IslandDate;
  to: IslandDate;
}

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}
