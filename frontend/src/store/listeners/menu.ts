import type { Listen } from '../types';

export function listenForMenu(_listen: Listen): void {}
