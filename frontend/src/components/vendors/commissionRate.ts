/** `15`, `12.5`, `12,5` or `15%` to the wire's `0.150`; null for anything else. */
export function rateFromPercent(typed: string): string | null {
  const parts = /^(\d{1,3})(?:[.,](\d)0*)?\s*%?$/.exec(
    typed.normalize('NFKC').trim(),
  );
  if (!parts) return null;
  const thousandths = Number(`${parts[1]}${parts[2] ?? 0}`);
  if (thousandths > 1000) return null;
  return String(thousandths).padStart(4, '0').replace(/^\d/, '$&.');
}

export function percentFromRate(rate: string): string {
  return String(Number(rate.replace('.', '')) / 10);
}
