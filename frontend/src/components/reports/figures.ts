/** Stands where there is nothing to average. */
export const NO_FIGURE = '—';

/** Grouped as the islands group dollars, whatever the language. */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
