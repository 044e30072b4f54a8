import { about } from './about';
import { account } from './account';
import { appearance } from './appearance';
import { coach } from './coach';
import { common } from './common';
import { cycle } from './cycle';
import { dataTransfer } from './dataTransfer';
import { formats } from './formats';
import { language } from './language';
import { memorized } from './memorized';
import { pageGrid } from './pageGrid';
import { prayer } from './prayer';
import { progress } from './progress';
import { reader } from './reader';
import { reciter } from './reciter';
import { recordings } from './recordings';
import { reminders } from './reminders';
import { routines } from './routines';
import { settings } from './settings';
import { setup } from './setup';
import { today } from './today';
import { welcome } from './welcome';
import { widgets } from './widgets';

export const ar = {
  about,
  account,
  appearance,
  coach,
  common,
  cycle,
  dataTransfer,
  formats,
  language,
  memorized,
  pageGrid,
  prayer,
  progress,
  reader,
  reciter,
  recordings,
  reminders,
  routines,
  settings,
  setup,
  today,
  welcome,
  widgets,
};
