import { createRequiredContext } from './createRequiredContext';
import type { LocalDate } from '../domain/dates';

export const [TodayContext, useToday] = createRequiredContext<LocalDate>('TodayContext');
