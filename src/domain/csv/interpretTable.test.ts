import { readCsv } from '../../../tests/fixtures/csv';

const HEADER = 'Date,Description,Amount';
const joinLines = (...lines) => lines.join('\n');
const listField = ({ rows }, field) => rows.map((row) => row[field]);

describe('date order', () => {
  test('comes from the whole column', async () => {
    const reading = await readCsv(joinLines(HEADER, '01/02/2026,A,-1', '25/02/2026,B,-1'));

    expect(listField(reading, 'date')).toEqual(['2026-02-01', '2026-02-25']);
    expect(reading.questions).toEqual([]);
  });

  test('is asked when both orders fit an English file', async () => {
    const { questions } = await readCsv(joinLines(HEADER, '03/03/2026,A,-1', '01/02/2026,B,-1'));

    expect(questions).toEqual([{ topic: 'dateOrder', line: 3, value: '01/02/2026' }]);
  });

  test('is asked when the column mixes both orders', async () => {
    const text = joinLines(HEADER, '13/01/2026,A,-1', '01/14/2026,B,-1', '01/02/2026,C,-1');

    expect((await readCsv(text)).questions).toMatchObject([{ topic: 'dateOrder', line: 4 }]);
  });

  test("follows the user's answer", async () => {
    const reading = await readCsv(joinLines(HEADER, '01/02/2026,A,-1'), {
      dateOrder: 'monthFirst',
    });

    expect(reading).toMatchObject({ questions: [], rows: [{ date: '2026-01-02' }] });
  });

  test('puts a two-digit year first under a Japanese header', async () => {
    const reading = await readCsv(joinLines('日付,内容,金額', '26/03/04,昼食,-800'));

    expect(reading).toMatchObject({ questions: [], rows: [{ date: '2026-03-04' }] });
  });
});

describe('amounts', () => {
  test('keep their scale when cells have different numbers of decimals', async () => {
    const text = joinLines(HEADER, '2026-03-04,A," -45.5 €"', '2026-03-05,B," -12.34 €"');

    expect(listField(await readCsv(text), 'amount')).toEqual(['-45.5', '-12.34']);
  });

  test('take the decimal mark from the other cells of the column', async () => {
    const text = joinLines('Date;Description;Amount', '2026-03-04;A;-1.234', '2026-03-05;B;-2,5');

    expect(listField(await readCsv(text), 'amount')).toEqual(['-1234', '-2.5']);
  });

  test('raise a question when no cell shows the decimal mark', async () => {
    const { questions } = await readCsv(joinLines(HEADER, '2026-03-04,A,-1.234'));

    expect(questions).toEqual([{ topic: 'decimalMark', line: 2, value: '-1.234' }]);
  });

  test('raise a question when none has a sign', async () => {
    const { questions } = await readCsv(joinLines(HEADER, '2026-03-04,A,4.50'));

    expect(questions).toMatchObject([{ topic: 'isSignFlipped' }]);
  });

  test('are debits when only the credits are marked', async () => {
    const text = joinLines(HEADER, '2026-03-04,A,4.50', '2026-03-05,B,20.00 CR');

    expect(listField(await readCsv(text), 'amount')).toEqual(['-4.5', '20']);
  });

  test('are negated when the user flips the signs', async () => {
    const text = joinLines(HEADER, '2026-03-04,A,4.50', '2026-03-05,B,-20');

    expect(listField(await readCsv(text, { isSignFlipped: true }), 'amount')).toEqual([
      '-4.5',
      '20',
    ]);
  });
});

describe('a row that cannot be read', () => {
  test.each([
    [',Rent,-5', 'missingDate'],
    ['2026-02-30,Rent,-5', 'invalidDate'],
    ['2026-03-05,Rent,', 'missingAmount'],
    ['2026-03-05,Rent,pending', 'invalidAmount'],
    ['2026-03-05,Rent,0.00', 'zeroAmount'],
    ['2026-03-05,Rent,-1000000000', 'amountTooLarge'],
    ['2026-03-05,Rent,-1,200.00', 'extraCells'],
    ['2026-03-05,"Rent,-5\n2026-03-06,Tea,-2', 'unclosedQuote'],
  ])('%j is listed as %s', async (line, code) => {
    const { rows, errors } = await readCsv(joinLines(HEADER, '2026-03-04,Lunch,-15.00', line));

    expect(errors).toMatchObject([{ line: 3, code }]);
    expect(rows).toHaveLength(1);
  });

  test('has the line number that an editor shows', async () => {
    const text = joinLines('Title', '', HEADER, '2026-03-04,"Two\nlines",-1', '', '2026-03-05,B,x');

    expect((await readCsv(text)).errors).toEqual([{ line: 7, code: 'invalidAmount', value: 'x' }]);
  });
});

test('a dated row from a payee named Total is not a total', async () => {
  const reading = await readCsv(joinLines(HEADER, '2026-03-04,TOTAL,-60', 'Total,,-60'));

  expect(reading).toMatchObject({ rows: [{ note: 'TOTAL' }], errors: [] });
});

test('columns with unknown names are proposed for confirmation', async () => {
  const reading = await readCsv(joinLines('Päivä;Saaja;Määrä', '14.03.2026;Kahvila;-4,20'));

  expect(reading).toMatchObject({
    questions: [{ topic: 'columnMapping' }],
    rows: [{ date: '2026-03-14', note: 'Kahvila', amount: '-4.2' }],
  });
});

test('a manual mapping replaces the detected columns', async () => {
  const columnMapping = {
    content: 'transactions',
    columns: { date: 1, debit: 2 },
    valueColumns: [],
  };

  const reading = await readCsv('7,2026-03-04,12,99', { columnMapping });

  expect(reading).toMatchObject({ questions: [], rows: [{ date: '2026-03-04', amount: '-12' }] });
});

describe('columns', () => {
  test.each([
    ['a year, month and day column', 'Year,Month,Day,Item,Amount\n2026,3,4,Tea,-3'],
    ['date parts in parentheses', '操作日(年),操作日(月),操作日(日),摘要,金額\n2026,3,4,Tea,-3'],
    [
      'a foreign amount and its currency',
      'Date,Item,Original Amount,Currency,Amount\n2026-03-04,Tea,450,JPY,-3',
    ],
    [
      'an empty column of the same name',
      'Date,Item,Amount (billed),Amount (posted)\n2026-03-04,Tea,0,-3',
    ],
    [
      'unnamed debit and credit columns',
      '2026-03-04,Tea,3.00,,97.00\n2026-03-05,Pay,,50.00,147.00',
    ],
  ])('are found in a file with %s', async (_, text) => {
    const [row] = (await readCsv(text)).rows;

    expect(row).toMatchObject({
      date: '2026-03-04',
      note: 'Tea',
      amount: '-3',
      account: { currency: null },
    });
  });

  test.each([
    ['dates across the top', 'Account,2026-01-31,2026-02-28\nCash,100,200\nTotal,100,200'],
    [
      'income beside the balances',
      'Date,Cash,Income,Net worth\n2026-01-31,100,5,100\n2026-02-28,200,5,200',
    ],
  ])('of a spreadsheet with %s become valuations', async (_, text) => {
    expect((await readCsv(text)).rows).toMatchObject([
      { type: 'valuation', date: '2026-01-31', amount: '100', account: { name: 'Cash' } },
      { type: 'valuation', date: '2026-02-28', amount: '200', account: { name: 'Cash' } },
    ]);
  });
});

test('a line with no date or amount continues the note above it', async () => {
  const reading = await readCsv(
    joinLines(HEADER, '2026-03-04,DEBIT PURCHASE,-6.50', ',NOODLE BAR,'),
  );

  expect(reading).toMatchObject({ rows: [{ note: 'DEBIT PURCHASE NOODLE BAR' }], errors: [] });
});
