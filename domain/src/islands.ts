export const ISLAND_TIME_ZONE = 'America/Grand_Turk';

export const ISLANDS = [
  'providenciales',
  'grand_turk',
  'north_caicos',
  'middle_caicos',
  'south_caicos',
  'salt_cay',
] as const;
export type Island = (typeof ISLANDS)[number];
