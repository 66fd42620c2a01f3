import type { Messages } from '../../messages';

export const csv: Messages['csv'] = {};
