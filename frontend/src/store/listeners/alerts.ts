import type { Listen } from '../types';

export function listenForAlerts(_listen: Listen): void {}
