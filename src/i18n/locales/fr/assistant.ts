import type { Messages } from '../../messages';

export const assistant: Messages['assistant'] = {
  open: 'Ouvrir l’assistant',
};
