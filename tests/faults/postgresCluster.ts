import { execFile } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const NOBODY_ID = 65534;

/** Starts a PostgreSQL of the test's own, on loopback, in a temporary directory. */
export async function startPostgresCluster(binDirectory: string, port: number) {
  const directory = mkdtempSync(join(tmpdir(), 'emberlog-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : {};
  if (owner.uid) chownSync(directory, owner.uid, owner.gid);

  function runCommand(name, ...parameters) {
    const options = { ...owner, cwd: directory };
    return promisify(execFile)(join(binDirectory, name), ['-D', 'data', ...parameters], options);
  }
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const startServer = () =>
    runCommand('pg_ctl', '--log', 'postgres.log', '--options', settings, 'start');
  const stopServer = (mode) => runCommand('pg_ctl', '--mode', mode, 'stop');

  await runCommand(
    'initdb',
    '--auth',
    'trust',
    '--username',
    'postgres',
    '-E',
    'UTF8',
    '--no-sync',
  );
  await startServer();
  return {
    url: `postgresql://postgres@127.0.0.1:${port}/postgres`,
    /** mode "immediate" skips the shutdown checkpoint, so the start is a crash recovery. */
    restart: (mode: 'fast' | 'immediate') => stopServer(mode).then(startServer),
    remove: () => stopServer('immediate').then(() => rmSync(directory, { recursive: true })),
  };
}
