import type { Messages } from '../../messages';

export const assistant: Messages['assistant'] = {
  open: '打开助手',
};
