import { accounts } from './accounts';
import { assistant } from './assistant';
import { auth } from './auth';
import { backup } from './backup';
import { categories } from './categories';
import { common } from './common';
import { csv } from './csv';
import currencyNames from './currencyNames.generated.json';
import { editor } from './editor';
import { independence } from './independence';
import { log } from './log';
import { netWorth } from './netWorth';
import { onboarding } from './onboarding';
import { recurring } from './recurring';
import { settings } from './settings';

export const messages = {
  accounts,
  assistant,
  auth,
  backup,
  categories,
  common,
  csv,
  editor,
  independence,
  log,
  netWorth,
  onboarding,
  recurring,
  settings,
};

export { currencyNames };
