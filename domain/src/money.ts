import type { Money } from './wire';

export function toCents(amount: Money): number {
  return Number(amount.replace('.', ''));
}

export function fromCents(cents: number): Money {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `$1,250.00` or `−$8.75`: the islands write dollars one way, whatever the language. */
export function formatMoney(amount: Money): string {
  const grouped = amount.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${toCents(amount) < 0 ? '−' : ''}$${grouped}`;
}
