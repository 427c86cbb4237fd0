import type { Listen } from '../types';

export function listenForChat(_listen: Listen): void {}
