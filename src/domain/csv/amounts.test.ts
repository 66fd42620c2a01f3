import { readCsv } from '../../../tests/fixtures/csv';

const HEADER = 'Date,Description,Amount';
const BALANCE_HEADER = `${HEADER},Balance`;
const SIGN_QUESTIONS = [{ topic: 'isSignFlipped' }];

/** Prefixes the lines with consecutive dates. */
const addDates = (lines) => lines.map((line, index) => `2026-03-1${index},${line}`);

async function readLines(header, lines) {
  const reading = await readCsv([header, ...lines].join('\n'));
  return { ...reading, amounts: reading.rows.map(({ amount }) => Number(amount)) };
}

const readDatedLines = (header, ...lines) => readLines(header, addDates(lines));

describe('mostly positive amounts', () => {
  test('raise a question when nothing settles their sign', async () => {
    const reading = await readDatedLines(HEADER, 'A,25', 'B,40', 'C,-10');

    expect(reading).toMatchObject({ amounts: [25, 40, -10], questions: SIGN_QUESTIONS });
  });

  test.each(['AUTOPAY PAYMENT', 'Automatic Payment', 'Online payment', 'Shop refund'])(
    'are proposed as purchases beside a negative %j',
    async (note) => {
      const reading = await readDatedLines(HEADER, 'A,25', 'B,40', `${note},-10`);

      expect(reading).toMatchObject({ amounts: [-25, -40, 10], questions: SIGN_QUESTIONS });
    },
  );

  test('are proposed as purchases under a card header', async () => {
    const reading = await readDatedLines(`${HEADER},Card`, 'A,25,1', 'B,40,1', 'C,-10,1');

    expect(reading).toMatchObject({ amounts: [-25, -40, 10], questions: SIGN_QUESTIONS });
  });

  test('are purchases beside a negative "Inclusao de Pagamento"', async () => {
    const reading = await readDatedLines(HEADER, 'A,25', 'B,40', 'Inclusao de Pagamento,-10');

    expect(reading).toMatchObject({ amounts: [-25, -40, 10], questions: [] });
  });

  test('keep their signs when one is a salary', async () => {
    const reading = await readDatedLines(HEADER, 'Salary,900', 'Gift,40', 'Phone autopay,-10');

    expect(reading).toMatchObject({ amounts: [900, 40, -10], errors: [] });
  });

  test('are settled by a direction column', async () => {
    const reading = await readDatedLines(
      `${HEADER},Type`,
      'A,25,Credit',
      'B,40,Credit',
      'C,-10,Debit',
    );

    expect(reading).toMatchObject({ amounts: [25, 40, -10], questions: [] });
  });

  test('are settled by a running balance', async () => {
    const reading = await readDatedLines(BALANCE_HEADER, 'A,25,125', 'B,40,165', 'C,-10,155');

    expect(reading).toMatchObject({ amounts: [25, 40, -10], questions: [] });
  });

  test('are proposed as purchases when the balance moves against them', async () => {
    const reading = await readDatedLines(BALANCE_HEADER, 'A,25,75', 'B,40,35', 'C,-10,45');

    expect(reading).toMatchObject({ amounts: [-25, -40, 10], questions: SIGN_QUESTIONS });
  });

  test("are not settled by a card's balance owed", async () => {
    const reading = await readDatedLines(BALANCE_HEADER, 'A,25,125', 'B,40,165', 'Autopay,-10,155');

    expect(reading).toMatchObject({ amounts: [-25, -40, 10], questions: SIGN_QUESTIONS });
  });
});

test('an automatic payment is a transfer only as an inflow', async () => {
  const { rows } = await readDatedLines(HEADER, 'Phone autopay,-25', 'Autopay,25');

  expect(rows).toMatchObject([{ isTransfer: false }, { isTransfer: true }]);
});

describe('a foreign amount', () => {
  test.each([
    ['Currency,Billing Amount,Billing Currency', 'A,-110,USD,-100,EUR', 'B,-20,EUR,-20,EUR'],
    ['Currency,Amount in EUR', 'A,-110,USD,-100', 'B,-20,EUR,-20'],
    ['Amount (EUR)', 'A,-110 USD,-100', 'B,-20 EUR,-20'],
  ])('ranks below the billed amount in %j', async (names, ...lines) => {
    const { rows } = await readDatedLines(`${HEADER},${names}`, ...lines);

    expect(rows[0]).toMatchObject({ amount: '-100', account: { currency: 'EUR' } });
  });

  test('is kept when each account has its own currency', async () => {
    const header = `${HEADER},Currency,Amount in EUR,Account`;

    const { rows } = await readDatedLines(header, 'A,-110,USD,-100,Cash', 'B,-20,EUR,-20,Giro');

    expect(rows[0]).toMatchObject({ amount: '-110', account: { currency: 'USD' } });
  });
});

describe('a fee column', () => {
  const FEE_HEADER = `${HEADER},Fee,Balance`;

  test.each(['2.50', '-2.50'])('with %s is applied when the balance confirms it', async (fee) => {
    const { amounts } = await readDatedLines(
      FEE_HEADER,
      `A,-100,${fee},897.50`,
      `B,-50,${fee},845`,
    );

    expect(amounts).toEqual([-102.5, -52.5]);
  });

  test('is ignored when the amounts include it', async () => {
    const { amounts } = await readDatedLines(FEE_HEADER, 'A,-100,2.50,900', 'B,-50,2.50,850');

    expect(amounts).toEqual([-100, -50]);
  });

  test('can hold the only amount of a row', async () => {
    const header = 'Date,Description,Money In,Money Out,Fee,Balance';

    const reading = await readDatedLines(header, 'A,,-100,,900', 'B,,,-7.50,892.50');

    expect(reading).toMatchObject({ amounts: [-100, -7.5], errors: [] });
  });
});

describe('unsigned amounts with a running balance', () => {
  const LINES = addDates(['A,10,990', 'B,500,1490', 'C,40,1450']);

  test('take the sign of its change', async () => {
    const reading = await readLines(BALANCE_HEADER, ['2026-03-01,Opening balance,,1000', ...LINES]);

    expect(reading).toMatchObject({ amounts: [-10, 500, -40], errors: [], questions: [] });
  });

  test('are read from the bottom when the newest row is first', async () => {
    const { amounts } = await readLines(BALANCE_HEADER, [...LINES].reverse());

    expect(amounts).toEqual([-40, 500]);
  });

  test('list a row with no previous balance', async () => {
    const { errors } = await readLines(BALANCE_HEADER, LINES);

    expect(errors).toEqual([{ line: 2, code: 'unknownDirection', value: '10' }]);
  });

  test('propose its sign for the oldest row when it only decreases', async () => {
    const reading = await readDatedLines(BALANCE_HEADER, 'A,10,990', 'B,40,950');

    expect(reading).toMatchObject({ amounts: [-10, -40], questions: SIGN_QUESTIONS });
  });

  test('raise a question when its changes differ from them', async () => {
    const reading = await readDatedLines(BALANCE_HEADER, 'A,10,990', 'B,40,700', 'C,5,800');

    expect(reading).toMatchObject({ errors: [], questions: SIGN_QUESTIONS });
  });
});

describe('a type column', () => {
  const TYPE_HEADER = `${HEADER},Type`;

  test.each([
    ['unsigned', '100'],
    ['negative', '-100'],
  ])('with purchases has its %s payment as the only inflow', async (_, payment) => {
    const lines = ['A,40,Purchase', `B,${payment},Payment`, 'C,5,Fee', 'D,2,Interest'];

    const { amounts } = await readDatedLines(TYPE_HEADER, ...lines);

    expect(amounts).toEqual([-40, 100, -5, -2]);
  });

  test('without purchases has a fee as an outflow', async () => {
    const { amounts } = await readDatedLines(TYPE_HEADER, 'A,40,Deposit', 'B,5,Fee');

    expect(amounts).toEqual([40, -5]);
  });

  test.each(['Payment', 'Interest'])('without purchases does not settle %s', async (type) => {
    const { errors } = await readDatedLines(TYPE_HEADER, 'A,40,Deposit', `B,5,${type}`);

    expect(errors).toEqual([{ line: 3, code: 'unknownDirection', value: type }]);
  });
});
