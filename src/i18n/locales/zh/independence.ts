import type { Messages } from '../../messages';

export const independence: Messages['independence'] = {};
