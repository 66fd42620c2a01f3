import { createRequiredContext } from './createRequiredContext';
import type { Database } from '../db/database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
