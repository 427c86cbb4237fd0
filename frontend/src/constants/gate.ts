/** The admin gate returns after this long in the background. */
export const GATE_AWAY_MS = 5 * 60 * 1000;

/** This many failed checks in a row sign the admin out. */
export const GATE_TRIES = 3;
