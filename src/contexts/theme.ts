import { createRequiredContext } from './createRequiredContext';
import type { Theme } from '../constants/theme';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
