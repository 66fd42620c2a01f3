import type { Messages } from '../../messages';

export const assistant: Messages['assistant'] = {
  open: 'アシスタントを開く',
};
