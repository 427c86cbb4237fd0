import { markdownTable } from '../bench/support/markdown';
import { median } from '../bench/support/statistics';
import type { Finding } from './audit';
import type { Recovery } from './rush';

const MISSES_SHOWN = 3;

const seconds = (ms: number): string => `${(ms / 1000).toFixed(1)} s`;

export function recoveryTable(recoveries: Recovery[]): string {
  const rows = [...new Set(recoveries.map(({ fault }) => fault))].map(
    (name) => {
      const own = recoveries.filter(({ fault }) => fault === name);
      const times = own.map(({ catchUpMs }) => catchUpMs);
      const repeats = own.reduce((sum, recovery) => sum + recovery.repeats, 0);
      return [
        name,
        `${own.length}`,
        `${repeats}`,
        seconds(median(times)),
        seconds(Math.max(...times)),
      ];
    },
  );
  return markdownTable(
    ['Fault', 'Times', 'Calls repeated', 'Catch-up, median', 'Slowest'],
    rows,
  );
}

export function findingTable(findings: Finding[]): string {
  return markdownTable(
    ['Target', 'Checked', 'Result'],
    findings.map(({ target, checked, misses }) => [
      target,
      `${checked}`,
      misses.length === 0
        ? 'Met'
        : `MISSED ${misses.length}: ${misses.slice(0, MISSES_SHOWN).join('; ')}`,
    ]),
  );
}
