import type { Messages } from '../../messages';

export const accounts: Messages['accounts'] = {};
