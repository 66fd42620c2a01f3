import { deleteAccount } from './accounts';
import { saveFiPlan } from './fiPlan';
import { getFiLedger, listOneOffCandidates } from './fiPlanLedger';
import { addAccount, addTransaction, addTransfer } from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import { addToMonth } from '../domain/dates';
import {
  createAccountChanges,
  createOverrideChanges,
  resolveFiPlan,
} from '../domain/fiPlanFigures';

const MAY_FIRST = '2026-05-01';
const EURO_TABLE = { date: TEST_TODAY, rates: { EUR: 0.8 } };

let database;
let bank;

beforeEach(async () => {
  database = await createTestDatabase();
  bank = await addAccount(database, { kind: 'bank' });
});

function addExpense(amount, input = {}) {
  return addTransaction(database, { accountId: bank.id, amount, date: MAY_FIRST, ...input });
}

function addIncome(amount, category = 'salary', input = {}) {
  const categoryId = DEFAULT_CATEGORIES[category].id;
  return addExpense(amount, { type: 'income', categoryId, ...input });
}

function savePlan(changes) {
  return database.write((session) => saveFiPlan(session, changes));
}

async function readPlan({ baseCurrency = 'USD', rateTables = [] } = {}) {
  const ledger = await database.read((session) => getFiLedger(session, TEST_TODAY));
  return resolveFiPlan(ledger, baseCurrency, rateTables);
}

async function readFigures(options = {}) {
  return (await readPlan(options)).figures;
}

describe('the period', () => {
  test('is the last 12 complete months', async () => {
    await addExpense(9_000_00, { date: '2025-05-01' });
    await addExpense(9_000_00, { date: '2026-06-01' });
    for (let index = 0; index < 12; index += 1) {
      await addExpense(100_00, { date: `${addToMonth('2025-06', index)}-15` });
    }

    expect(await readPlan()).toMatchObject({ monthCount: 12, figures: { spending: 1_200_00 } });
  });

  test('scales fewer months to a year', async () => {
    await addExpense(100_00, { date: '2026-04-02' });
    await addExpense(300_00);

    expect(await readPlan()).toMatchObject({ monthCount: 2, figures: { spending: 2_400_00 } });
  });

  test('omits the month in the middle of which the ledger starts', async () => {
    await addExpense(5_00, { date: '2026-04-25' });
    await addExpense(300_00);

    expect((await readFigures()).spending).toBe(3_600_00);
  });

  test('omits a month with no transactions', async () => {
    await addExpense(300_00, { date: '2026-01-01' });
    await addExpense(300_00);

    expect((await readFigures()).spending).toBe(3_600_00);
  });
});

describe('yearly figures', () => {
  beforeEach(() => addExpense(1_000_00));

  test('saving is unknown without income', async () => {
    expect((await readFigures()).saving).toBeNull();
  });

  test('a refund lowers spending and is not income', async () => {
    await addIncome(3_000_00);
    await addIncome(100_00, 'refund');

    expect(await readFigures()).toMatchObject({ spending: 10_800_00, saving: 25_200_00 });
  });

  test('investment income is not saving', async () => {
    await addIncome(3_000_00);
    await addIncome(500_00, 'investmentIncome');

    expect((await readFigures()).saving).toBe(24_000_00);
  });

  test('a one-off is left out', async () => {
    await addExpense(20_000_00, { isOneOff: true });

    expect((await readFigures()).spending).toBe(12_000_00);
  });

  test('a deleted account is left out', async () => {
    const cash = await addAccount(database);
    await addExpense(50_00, { accountId: cash.id });
    await database.write((session) => deleteAccount(session, cash.id));

    expect((await readFigures()).spending).toBe(12_000_00);
  });

  test('a card purchase counts once, and its payment not at all', async () => {
    const card = await addAccount(database, { kind: 'credit' });
    await addExpense(100_00, { accountId: card.id });
    await addTransfer(database, bank, card, { amount: 100_00, date: MAY_FIRST });

    expect(await readFigures()).toMatchObject({ spending: 13_200_00, loanPayments: 0 });
  });
});

describe('loans', () => {
  let loan;

  beforeEach(async () => {
    loan = await addAccount(database, { kind: 'loan' });
    await addIncome(3_000_00);
    await addExpense(1_000_00);
    await addTransfer(database, bank, loan, { amount: 500_00, date: MAY_FIRST });
  });

  test('payments are their own figure and are not saving', async () => {
    const expected = { spending: 12_000_00, loanPayments: 6_000_00, saving: 18_000_00 };

    expect(await readFigures()).toMatchObject(expected);
  });

  test('interest booked on the loan is not counted on top of the payment', async () => {
    await addExpense(200_00, { accountId: loan.id });

    expect(await readFigures()).toMatchObject({ spending: 12_000_00, loanPayments: 6_000_00 });
  });

  test('money borrowed in the same month does not offset the payment', async () => {
    await addTransfer(database, loan, bank, { amount: 10_000_00, date: MAY_FIRST });

    expect((await readFigures()).loanPayments).toBe(6_000_00);
  });

  test('refinancing is not a payment', async () => {
    const newLoan = await addAccount(database, { kind: 'loan' });
    await addTransfer(database, newLoan, loan, { amount: 90_000_00, date: MAY_FIRST });

    expect((await readFigures()).loanPayments).toBe(6_000_00);
  });
});

describe('currencies', () => {
  test('each month converts at its own table', async () => {
    const euro = await addAccount(database, { currency: 'EUR' });
    await addExpense(100_00, { accountId: euro.id });
    const rateTables = [{ date: '2026-05-29', rates: { EUR: 0.5 } }, EURO_TABLE];

    expect((await readFigures({ rateTables })).spending).toBe(2_400_00);
  });

  test('spending without a rate is left out and reported', async () => {
    const yen = await addAccount(database, { currency: 'JPY' });
    await addExpense(50_000, { accountId: yen.id });
    await addExpense(100_00);

    const expected = { figures: { spending: 1_200_00 }, missingCurrencies: ['JPY'] };
    expect(await readPlan()).toMatchObject(expected);
  });

  test('a missing rate is not reported for a figure that is overridden', async () => {
    await addAccount(database, { kind: 'investment', currency: 'JPY', openingBalance: 1 });
    await savePlan({ balanceOverride: 5_00 });

    expect((await readPlan()).missingCurrencies).toEqual([]);
  });

  test('an override converts to a new base currency', async () => {
    await savePlan({ annualSpendingOverride: 40_000_00 });

    const figures = await readFigures({ baseCurrency: 'EUR', rateTables: [EURO_TABLE] });

    expect(figures.spending).toBe(32_000_00);
  });

  test('an override without a rate keeps the plan in its own currency', async () => {
    await savePlan({ annualSpendingOverride: 40_000_00 });

    const expected = { plan: { currency: 'USD' }, figures: { spending: 40_000_00 } };
    expect(await readPlan({ baseCurrency: 'EUR' })).toMatchObject(expected);
  });

  test('a new override in a new base currency keeps the value of the others', async () => {
    await savePlan({ annualSpendingOverride: 40_000_00 });
    const { plan } = await readPlan({ baseCurrency: 'EUR', rateTables: [EURO_TABLE] });

    await savePlan(createOverrideChanges(plan, { saving: 8_000_00 }));

    const expected = { spending: 40_000_00, saving: 10_000_00 };
    expect(await readFigures({ rateTables: [EURO_TABLE] })).toMatchObject(expected);
  });
});

describe('the balance', () => {
  test('counts only investments by default', async () => {
    await addAccount(database, { kind: 'investment', openingBalance: 700_00 });
    await addAccount(database, { kind: 'cash', openingBalance: 50_00 });

    expect((await readFigures()).balance).toBe(700_00);
  });

  test('comes from the chosen accounts, in place of an override', async () => {
    const cash = await addAccount(database, { openingBalance: 50_00 });
    await savePlan({ balanceOverride: 1_00 });

    await savePlan(createAccountChanges([bank, cash], [cash.id]));

    expect((await readFigures()).balance).toBe(50_00);
  });

  test('counts a later investment account after the default selection was saved', async () => {
    const brokerage = await addAccount(database, { kind: 'investment' });
    await savePlan(createAccountChanges([bank, brokerage], [brokerage.id]));

    await addAccount(database, { kind: 'investment', openingBalance: 700_00 });

    expect((await readFigures()).balance).toBe(700_00);
  });
});

describe('listOneOffCandidates', () => {
  async function readCandidateNotes(limit) {
    const { period } = await readPlan();
    const candidates = await database.read((session) =>
      listOneOffCandidates(session, period, limit),
    );
    return candidates.map(({ note }) => note).sort();
  }

  test('returns the largest of each type, marked or not', async () => {
    await addExpense(9_000_00, { note: 'Car', isOneOff: true });
    await addExpense(4_00, { note: 'Coffee' });
    await addIncome(500_00, 'salary', { note: 'Bonus' });

    expect(await readCandidateNotes(1)).toEqual(['Bonus', 'Car']);
  });

  test('omits a transaction that repeats', async () => {
    for (const date of ['2026-03-01', '2026-04-01', MAY_FIRST]) {
      await addExpense(1_650_00, { note: 'Rent', date });
    }
    await addExpense(900_00, { note: 'Sofa' });

    expect(await readCandidateNotes(5)).toEqual(['Sofa']);
  });
});
