import { loadCsvFixture, readCsv } from '../../../tests/fixtures/csv';
import expectedByFixture from '../../../tests/fixtures/csv/expected.json';

test.each(Object.entries(expectedByFixture))(
  'reads the %s layout with no mapping',
  async (name, expected) => {
    const { rows, errors, questions } = await readCsv(loadCsvFixture(name));

    expect({
      rows: rows.map(({ date, amount, note }) => `${date} ${amount} ${note}`.trim()),
      errors: errors.map(({ line, code }) => `${line} ${code}`),
      questions: questions.map(({ topic }) => topic),
    }).toEqual({ errors: [], questions: [], ...expected });
  },
);
