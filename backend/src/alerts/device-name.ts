type Names = [pattern: RegExp, name: string][];

/** The first match wins: Edge also says Chrome, and Chrome also says Safari. */
const BROWSERS: Names = [
  [/Edg\w*\//, 'Edge'],
  [/SamsungBrowser\//, 'Samsung Internet'],
  [/Firefox\/|FxiOS\//, 'Firefox'],
  [/Chrome\/|CriOS\//, 'Chrome'],
  [/Safari\//, 'Safari'],
];

/** The phone apps are known by their HTTP libraries. */
const SYSTEMS: Names = [
  [/Android|okhttp/, 'Android'],
  [/iPad/, 'iPad'],
  [/iPhone/, 'iPhone'],
  [/CFNetwork/, 'iPhone / iPad'],
  [/Windows/, 'Windows'],
  [/CrOS/, 'Chromebook'],
  [/Macintosh/, 'Mac'],
  [/Linux/, 'Linux'],
];

/** Enough to tell the kitchen's tablet from the owner's phone, in words that need no translating. */
export function deviceName(userAgent: string): string | null {
  const parts = [BROWSERS, SYSTEMS].flatMap(
    (names) => names.find(([pattern]) => pattern.test(userAgent))?.[1] ?? [],
  );
  return parts.join(', ') || null;
}
