import { en } from './en';
import { es } from './es';

export type Dictionary = typeof en;

export const dictionaries = { en, es } satisfies Record<string, Dictionary>;
export type Language = keyof typeof dictionaries;
