import { toCents, type DateRange, type DaySales } from '@food-delivery/domain';

export type BarSpan = 'day' | 'week' | 'month';

export interface SalesBar extends DateRange {
  cents: number;
  orderCount: number;
}

const MOST_DAILY_BARS = 31;
const MOST_WEEKLY_BARS = 26;

/** The finest span at which the whole range still fits a phone's width. */
export function barSpanFor(dayCount: number): BarSpan {
  if (dayCount <= MOST_DAILY_BARS) return 'day';
  return dayCount <= MOST_WEEKLY_BARS * 7 ? 'week' : 'month';
}

function startsBar(span: BarSpan, day: DaySales, index: number): boolean {
  if (span === 'month') return day.date.endsWith('-01');
  return span === 'day' || index % 7 === 0;
}

export function toSalesBars(days: DaySales[]): SalesBar[] {
  const span = barSpanFor(days.length);
  const bars: SalesBar[] = [];
  days.forEach((day, index) => {
    let bar = bars.at(-1);
    if (!bar || startsBar(span, day, index)) {
      bar = { from: day.date, to: day.date, cents: 0, orderCount: 0 };
      bars.push(bar);
    }
    bar.to = day.date;
    bar.cents += toCents(day.gross);
    bar.orderCount += day.order_count;
  });
  return bars;
}

/** The smallest round number of dollars of which `sections` reach the tallest bar. */
export function axisStep(tallestCents: number, sections: number): number {
  const least = Math.max(1, tallestCents / 100 / sections);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const steps = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].map((lead) => lead * magnitude);
  return (
    steps.find((step) => step >= least && Number.isInteger(step)) ??
    10 * magnitude
  );
}

export function axisLabel(dollars: number): string {
  if (dollars >= 1e6) return `$${dollars / 1e6}M`;
  return dollars >= 1000 ? `$${dollars / 1000}k` : `$${dollars}`;
}
