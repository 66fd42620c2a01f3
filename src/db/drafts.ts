import { createRecurringRule, deleteRecurringRule } from './recurringRules';
import { getToday, type WriteSession } from './session';
import { createTransaction, deleteTransaction } from './transactions';
import type { TemplateInput } from './transactionTemplates';
import { MAX_NOTE_LENGTH } from '../constants/limits';
import type { CompleteDraft } from '../domain/drafts';
import type { RecurringRule } from '../domain/records';
import { getOccurrenceId, listDueDates } from '../domain/recurrence';
import { removeUnstorableCharacters, truncateText } from '../domain/text';

export interface DraftBatch {
  drafts: readonly CompleteDraft[];
  phrase: string;
  source: 'assistantText' | 'assistantVoice';
}

export interface SavedDrafts {
  /** Includes the occurrences that the rules created. */
  transactionIds: string[];
  ruleIds: string[];
}

function toTemplateInput(draft: CompleteDraft): TemplateInput {
  return {
    type: draft.type,
    amount: draft.amount,
    accountId: draft.account.id,
    toAccountId: draft.toAccount?.id,
    toAmount: draft.toAmount,
    categoryId: draft.categoryId,
    note: truncateText(removeUnstorableCharacters(draft.note), MAX_NOTE_LENGTH),
  };
}

function listOccurrenceIds(session: WriteSession, rule: RecurringRule): string[] {
  const dueDates = listDueDates(rule, getToday(session));
  return dueDates.map((date) => getOccurrenceId(rule.id, date));
}

/** Saves a draft with a frequency as a recurring rule, and any other as a transaction. */
export async function saveDrafts(
  session: WriteSession,
  { drafts, phrase, source }: DraftBatch,
): Promise<SavedDrafts> {
  const saved: SavedDrafts = { transactionIds: [], ruleIds: [] };
  for (const draft of drafts) {
    const { date, frequency } = draft;
    const template = toTemplateInput(draft);
    if (frequency) {
      const rule = await createRecurringRule(session, { ...template, frequency, startDate: date });
      saved.ruleIds.push(rule.id);
      saved.transactionIds.push(...listOccurrenceIds(session, rule));
      continue;
    }
    const isForeign = draft.statedCurrency !== draft.currency;
    const transaction = await createTransaction(session, {
      ...template,
      date,
      source,
      rawPhrase: removeUnstorableCharacters(phrase).trim(),
      originalAmount: isForeign ? draft.statedAmount : null,
      originalCurrency: isForeign ? draft.statedCurrency : null,
    });
    saved.transactionIds.push(transaction.id);
  }
  return saved;
}

export async function deleteSavedDrafts(
  session: WriteSession,
  { transactionIds, ruleIds }: SavedDrafts,
): Promise<void> {
  for (const id of ruleIds) await deleteRecurringRule(session, id);
  for (const id of transactionIds) await deleteTransaction(session, id);
}
