import type { Messages } from '../../messages';

export const categories: Messages['categories'] = {};
