let offsetMs = 0;

/** Milliseconds since the epoch on the server's clock, whatever the device's says. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function setClockOffset(ms: number): void {
  offsetMs = ms;
}
