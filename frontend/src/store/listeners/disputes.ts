import type { Listen } from '../types';

export function listenForDisputes(_listen: Listen): void {}
