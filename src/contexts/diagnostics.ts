import { createRequiredContext } from './createRequiredContext';
import type { Diagnostics } from '../sync/diagnostics';

export const [DiagnosticsContext, useDiagnostics] =
  createRequiredContext<Diagnostics>('DiagnosticsContext');
