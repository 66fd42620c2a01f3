import type { Messages } from '../../messages';

export const netWorth: Messages['netWorth'] = {};
