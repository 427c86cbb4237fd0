import { accounts } from './accounts';
import { alerts } from './alerts';
import { announcements } from './announcements';
import { chat } from './chat';
import { common } from './common';
import { disputes } from './disputes';
import { hours } from './hours';
import { menu } from './menu';
import { orders } from './orders';
import { reports } from './reports';
import { vendors } from './vendors';

export const en = {
  accounts,
  alerts,
  announcements,
  chat,
  common,
  disputes,
  hours,
  menu,
  orders,
  reports,
  vendors,
};
