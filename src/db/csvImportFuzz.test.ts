import fc from 'fast-check';

import { loadCsvFixture } from '../../tests/fixtures/csv';
import expectedByFixture from '../../tests/fixtures/csv/expected.json';
import { importCsv } from '../../tests/support/csvImport';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { FileRefusedError } from '../domain/csv/errors';

const FUZZ_OPTIONS = { seed: 8, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 150) };
const FRAGMENTS = [
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '\0',
  '-',
  '.',
  ' ',
  '9999999999',
  '1e99',
  '0.001',
  'JPY',
  '🍜',
  'x'.repeat(300),
];

const mutationArbitrary = fc.record({
  offset: fc.nat(2000),
  deletedCount: fc.nat(12),
  insertedBytes: fc.oneof(
    fc.constantFrom(...FRAGMENTS).map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 4 }),
  ),
});

function applyMutation(bytes, { offset, deletedCount, insertedBytes }) {
  const index = offset % (bytes.length + 1);
  return Buffer.concat([
    bytes.subarray(0, index),
    insertedBytes,
    bytes.subarray(index + deletedCount),
  ]);
}

const damagedFixtureArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.keys(expectedByFixture)),
    fc.array(mutationArbitrary, { maxLength: 6 }),
  )
  .map(([name, mutations]) => mutations.reduce(applyMutation, loadCsvFixture(name)));

test.each([
  ['a damaged bank file', damagedFixtureArbitrary],
  ['random bytes', fc.uint8Array({ maxLength: 500, size: 'max' })],
])('%s is refused, or imports once and only once', async (_, bytesArbitrary) => {
  const property = fc.asyncProperty(bytesArbitrary, async (bytes) => {
    const database = await createTestDatabase();
    try {
      await importCsv(database, bytes);
      expect(await importCsv(database, bytes)).toMatchObject({
        transactionCount: 0,
        valuationCount: 0,
        accountCount: 0,
      });
    } catch (error) {
      if (!(error instanceof FileRefusedError)) throw error;
    } finally {
      await database.close();
    }
  });
  await fc.assert(property, FUZZ_OPTIONS);
});
