import type { Listen } from '../types';

export function listenForAnnouncements(_listen: Listen): void {}
