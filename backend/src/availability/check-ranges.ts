import {
  RANGE_PROBLEMS,
  rangeProblem,
  type ClockRange,
} from '@food-delivery/domain';
import { invalid } from '../errors/api-error';

/** Refuses a third or overlapping range, at that range. Ranges without a weekday share one day. */
export function checkRanges(
  ranges: (ClockRange & { weekday?: number })[],
): void {
  const fields: Record<string, string> = {};
  ranges.forEach((range, index) => {
    const earlier = ranges
      .slice(0, index)
      .filter(({ weekday }) => weekday === range.weekday);
    const problem = rangeProblem(range, earlier);
    if (problem) fields[`ranges.${index}.opens`] = RANGE_PROBLEMS[problem];
  });
  if (Object.keys(fields).length > 0) throw invalid(fields);
}
