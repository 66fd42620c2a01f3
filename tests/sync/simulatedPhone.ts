import { v4 as createUuid } from 'uuid';

import { createFakeApi } from '../../dev/fakes/api';
import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import { createFakeTokenStore } from '../../dev/fakes/tokenStore';
import { ApiError } from '../../src/services/api/apiError';
import { HOUR_MS, launchPhone, signIn } from '../support/syncPhone';

const MAX_LATENCY_MS = 400;
/** One in this many requests is lost, and as many responses. */
const LOSS_INTERVAL = 8;

export class CrashError extends Error {}

/** A phone with a skewed clock and a lossy connection, whose process can die between any two steps. */
export async function createSimulatedPhone(server, getRandomInteger) {
  const storage = openNodeSqliteConnection();
  const tokenStore = createFakeTokenStore();
  const clockOffsetMs = (getRandomInteger(7) - 3) * HOUR_MS;
  // Edits pick their targets in id order, so a seed repeats only with seeded ids.
  const createId = () =>
    createUuid({ random: Uint8Array.from({ length: 16 }, () => getRandomInteger(256)) });
  const phone = { process: null, isOnline: true, isLossy: false, stepsUntilCrash: Infinity };

  async function launchProcess() {
    const process = { hasCrashed: false };

    /** Runs before each SQL statement, request and response. */
    function crashIfDue() {
      if (!process.hasCrashed && phone.stepsUntilCrash-- <= 0) {
        phone.stepsUntilCrash = Infinity;
        process.hasCrashed = true;
        process.manager?.setSyncEnabled(false);
        // SQLite does this to an open transaction when it next opens the file.
        storage.query('ROLLBACK').catch(() => undefined);
      }
      if (process.hasCrashed) throw new CrashError();
    }

    async function simulateTransit() {
      await new Promise((resolve) => setTimeout(resolve, getRandomInteger(MAX_LATENCY_MS)));
      if (phone.isLossy && getRandomInteger(LOSS_INTERVAL) === 0)
        throw new ApiError({ kind: 'timeout' });
    }

    const addFaults =
      (sendRequest) =>
      async (...parameters) => {
        crashIfDue();
        await simulateTransit();
        const response = await sendRequest(...parameters);
        await simulateTransit();
        crashIfDue();
        return response;
      };

    const fakeApi = createFakeApi(server);
    fakeApi.setOnline(phone.isOnline);
    const api = {
      ...fakeApi,
      pushRecords: addFaults(fakeApi.pushRecords),
      // Small pages put faults between the pages of one pull.
      pullRecords: addFaults((token, since) =>
        fakeApi.pullRecords(token, since, 3 + getRandomInteger(20)),
      ),
    };
    const connection = {
      async query(sql, parameters) {
        crashIfDue();
        return storage.query(sql, parameters);
      },
    };
    phone.process = Object.assign(
      process,
      await launchPhone(server, { api, connection, tokenStore, clockOffsetMs, createId }),
    );
  }

  await launchProcess();
  await signIn(phone.process);
  return Object.assign(phone, {
    close: storage.close,
    async relaunchIfCrashed() {
      if (!phone.process.hasCrashed) return;
      phone.stepsUntilCrash = Infinity;
      await launchProcess();
    },
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      phone.process.api.setOnline(isOnline);
    },
  });
}
