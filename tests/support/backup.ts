import { exportBackup } from '../../src/db/backupExport';
import { restoreBackup } from '../../src/db/backupRestore';
import type { Database } from '../../src/db/database';
import { inspectBackup } from '../../src/domain/backup/inspect';

export async function createBackupText(database: Database, createdAt = '2026-06-10T12:00:00.000Z') {
  const chunks: string[] = [];
  await database.read((session) => exportBackup(session, (text) => chunks.push(text), createdAt));
  return chunks.join('');
}

export function inspectBackupText(text: string) {
  return inspectBackup(new TextEncoder().encode(text));
}

export async function restoreBackupText(database: Database, text: string, control = {}) {
  const backup = await inspectBackupText(text);
  await database.write((session) => restoreBackup(session, backup, control));
}
