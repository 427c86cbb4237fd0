import {
  LIMITS,
  reportRangeProblem,
  type DateRange,
  type Earnings,
  type PlatformReport,
  type ReportRangeProblem,
  type StorePerformance,
  type TopItem,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { storeScope } from '../access/scope';
import { PrismaService } from '../database/prisma.service';
import { invalid, notFound } from '../errors/api-error';
import type { EarningsQueryDto } from './dto/report-query.dto';

const TOP_ROWS = 10;

const RANGE_PROBLEMS: Record<ReportRangeProblem, string> = {
  backwards: 'The last day can’t be before the first.',
  too_long: `Choose a range of at most ${LIMITS.reportYears} years.`,
};

/** Money leaves SQL as text, so that it is never a floating-point number. */
@Injectable()
export class ReportsService {
  constructor(private readonly prisma: PrismaService) {}

  async earnings(caller: Caller, query: EarningsQueryDto): Promise<Earnings> {
    const store = query.store_id;
    await this.requireStore(caller, store);
    const { from, to } = await this.rangeOf(query);
    const [[figures], top_items] = await Promise.all([
      this.prisma.$queryRaw<[Omit<Earnings, 'top_items'>]>`
        select gross::text, commission::text, refunds::text, net::text,
          order_count, average_order_value::text,
          (select json_agg(json_build_object(
              'date', day.date, 'gross', day.gross::text, 'order_count', day.order_count
            ) order by day.date)
            from store_sales_by_day(${store}::uuid, ${from}::date, ${to}::date) day) as by_day
        from store_money(${from}::date, ${to}::date)
        where store_id = ${store}::uuid`,
      this.prisma.$queryRaw<TopItem[]>`
        select item_id, name, qty::integer, gross::text
        from store_sales_by_item(${store}::uuid, ${from}::date, ${to}::date) sold
        order by sold.gross desc, name, item_id
        limit ${TOP_ROWS}`,
    ]);
    return { ...figures, top_items };
  }

  async platform(query: Partial<DateRange>): Promise<PlatformReport> {
    const { from, to } = await this.rangeOf(query);
    const [report] = await this.prisma.$queryRaw<[PlatformReport]>`
      with figures as materialized (select * from store_money(${from}::date, ${to}::date)),
      totals as (
        select coalesce(sum(gross), 0.00)::text as revenue,
          coalesce(sum(commission), 0.00)::text as commission,
          coalesce(sum(delivery_fees), 0.00)::text as delivery_fees,
          coalesce(sum(refunds), 0.00)::text as refunds,
          coalesce(sum(order_count), 0)::integer as order_count,
          coalesce(sum(cancellations), 0)::integer as cancellations,
          coalesce(sum(rejections), 0)::integer as rejections
        from figures
      ),
      newcomers as (
        select count(*) filter (where role = 'customer')::integer as new_customers,
          count(*) filter (where role = 'vendor')::integer as new_vendors
        from profiles
        where created_at >= island_midnight(${from}::date)
          and created_at < island_midnight(${to}::date + 1)
      ),
      leaders as (
        select store_id, name, island, gross::text, commission::text, refunds::text, net::text, order_count
        from figures join stores on stores.id = store_id
        where order_count > 0 or refunds > 0
        order by figures.gross desc, name, store_id
        limit ${TOP_ROWS}
      )
      select totals.*, newcomers.*,
        to_json(array(select to_json(leaders) from leaders)) as top_vendors
      from totals, newcomers`;
    return report;
  }

  async performance(caller: Caller, store: string): Promise<StorePerformance> {
    await this.requireStore(caller, store);
    const [performance] = await this.prisma.$queryRaw<[StorePerformance]>`
      select acceptance_rate::float8, average_prep_minutes::float8
      from store_performance(${store}::uuid)`;
    return performance;
  }

  private async requireStore(caller: Caller, id: string): Promise<void> {
    const found = await this.prisma.store.count({
      where: { id, ...storeScope(caller) },
    });
    if (!found) throw notFound('store');
  }

  private async rangeOf(query: Partial<DateRange>): Promise<DateRange> {
    const to = query.to ?? (await this.today());
    const range = { from: query.from ?? to, to };
    const problem = reportRangeProblem(range);
    if (problem) throw invalid({ to: RANGE_PROBLEMS[problem] });
    return range;
  }

  private async today(): Promise<string> {
    const [{ date }] = await this.prisma.$queryRaw<
      [{ date: string }]
    >`select island_date(platform_now())::text as date`;
    return date;
  }
}
