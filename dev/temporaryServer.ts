import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { createNodeApi } from './nodeApi';
import type { Api } from '../src/services/api/types';

const SERVER_DIRECTORY = join(__dirname, '..', 'server');

export interface TemporaryServer {
  url: string;
  api: Api;
  /** Waits for the next sign-in code for email that has not been read. */
  readCode(email: string): Promise<string>;
  /** Everything that the server has logged. */
  getOutput(): string;
  /** Sends SIGKILL, and resolves when a new process serves the same address and database. */
  killAndRestart(): Promise<void>;
  /** Has PostgreSQL end every connection to the temporary database. */
  terminateDatabaseConnections(): Promise<void>;
  /** Also drops the database. */
  stop(): Promise<void>;
}

/**
 * Starts the real server on loopback, on a temporary database of databaseUrl's PostgreSQL. The
 * port is TEST_SERVER_PORT, else a free one. Rejects with the server's output if it cannot start.
 */
export async function startTemporaryServer(
  databaseUrl = process.env.DATABASE_URL,
): Promise<TemporaryServer> {
  const child = spawn('poetry', ['run', 'python', join(__dirname, 'temporary_server.py')], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PYTHONPATH: SERVER_DIRECTORY,
      HOST: '127.0.0.1',
      PORT: process.env.TEST_SERVER_PORT ?? '0',
      // Every test signs in from the same address.
      CODES_PER_IP_PER_HOUR: '10000',
    },
  });
  let output = '';
  const readCountByMarker = new Map<string, number>();
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => child.emit('output', (output += chunk)));
  }
  const exit = once(child, 'close');

  /** Returns the word after the next occurrence of marker. */
  async function readWordAfter(marker: string): Promise<string> {
    const readCount = (readCountByMarker.get(marker) ?? 0) + 1;
    readCountByMarker.set(marker, readCount);
    for (;;) {
      const word = output.split(marker)[readCount]?.match(/^(\S+)\s/)?.[1];
      if (word) return word;
      const hasExited = await Promise.race([once(child, 'output').then(() => false), exit]);
      if (hasExited) throw new Error(`The server exited before printing "${marker}":\n${output}`);
    }
  }

  const url = await readWordAfter('Uvicorn running on ');
  return {
    url,
    api: createNodeApi(url),
    readCode: (email) => readWordAfter(`Sign-in code for ${email}: `),
    getOutput: () => output,
    async killAndRestart() {
      process.kill(parseInt(await readWordAfter('Started server process [')), 'SIGKILL');
      await readWordAfter('Uvicorn running on ');
    },
    async terminateDatabaseConnections() {
      child.stdin.write('\n');
      await readWordAfter('Terminated connections: ');
    },
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
