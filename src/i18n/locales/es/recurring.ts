import type { Messages } from '../../messages';

export const recurring: Messages['recurring'] = {};
