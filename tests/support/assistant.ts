import { press, typeText } from './renderApp';
import { listTransactions } from '../../src/db/transactionQueries';

export async function enterPhrase(phrase) {
  await press('Open the assistant');
  await typeText('Phrase', phrase);
}

export async function readTransactions(phone) {
  const page = await phone.database.read((session) => listTransactions(session, {}, { limit: 50 }));
  return page.items;
}
