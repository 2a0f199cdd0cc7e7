import type {en} from '../en';
import {backup} from './backup';
import {cashBox} from './cashBox';
import {common} from './common';
import {events} from './events';
import {exporting} from './exporting';
import {items} from './items';
import {menu} from './menu';
import {problems} from './problems';
import {register} from './register';
import {reservations} from './reservations';
import {sales} from './sales';
import {settings} from './settings';

export const ja: typeof en = {
  backup,
  cashBox,
  common,
  events,
  exporting,
  items,
  menu,
  problems,
  register,
  reservations,
  sales,
  settings,
};
