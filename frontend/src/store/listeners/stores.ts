import type { Listen } from '../types';

export function listenForStores(_listen: Listen): void {}
