import { createConnection, MAX_CACHED_STATEMENT_COUNT } from './connection';

function createFakeDriver() {
  const preparedSql: string[] = [];
  const finalizedSql: string[] = [];
  const connection = createConnection({
    async prepare(sql) {
      preparedSql.push(sql);
      return {
        async execute(parameters) {
          if (sql === 'invalid') throw new Error('Statement failed');
          return [parameters];
        },
        finalize: async () => void finalizedSql.push(sql),
      };
    },
    async close() {},
  });
  return { connection, preparedSql, finalizedSql };
}

test('a repeated query reuses its statement with the new parameters', async () => {
  const { connection, preparedSql } = createFakeDriver();
  await connection.query('select ?', [1]);

  const rows = await connection.query('select ?', [2]);

  expect(rows).toEqual([[2]]);
  expect(preparedSql).toEqual(['select ?']);
});

test('a full cache finalizes the least recently used statement', async () => {
  const { connection, finalizedSql } = createFakeDriver();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++) {
    await connection.query(`select ${index}`);
  }
  await connection.query('select 0');

  await connection.query('select null');

  expect(finalizedSql).toEqual(['select 1']);
});

test('a failed statement is finalized', async () => {
  const { connection, finalizedSql } = createFakeDriver();

  await expect(connection.query('invalid')).rejects.toThrow('Statement failed');

  expect(finalizedSql).toEqual(['invalid']);
});
