import type { Currency } from './currencies';
import type { LocalDate } from './dates';
import type { MinorUnits } from './money';
import type { ParsedDraft } from './parser/types';
import type { Frequency, TransactionType } from './records';
import { normalizeText } from './text';

export interface Money {
  amount: MinorUnits;
  currency: Currency;
}

/** The fields that the user set by hand. They override the parser's values. */
export interface DraftChanges {
  type?: TransactionType;
  /** Replaces ParsedDraft.amount, in the same format. */
  amount?: string;
  /** Replaces the conversion to the account's currency, while the account has that currency. */
  chargedAmount?: Money;
  /** Replaces the conversion to the destination's currency, likewise. */
  toAmount?: Money;
  categoryId?: string;
  accountId?: string;
  toAccountId?: string;
  date?: LocalDate;
  note?: string;
  frequency?: Frequency | null;
  isRemoved?: boolean;
}

/** Identifies a draft across parses, since every keystroke replaces the drafts. */
interface DraftIdentity {
  index: number;
  note: string;
  amount: string | null;
}

export interface DraftEdit {
  target: DraftIdentity;
  changes: DraftChanges;
}

type Matcher = (target: DraftIdentity, draft: DraftIdentity) => boolean;

const hasSameIndex: Matcher = (target, draft) => target.index === draft.index;
const hasSameNote: Matcher = (target, draft) => target.note === draft.note;
const hasSameAmount: Matcher = ({ amount }, draft) => amount !== null && amount === draft.amount;
const hasRelatedNote: Matcher = ({ note }, draft) =>
  note !== '' && draft.note !== '' && (note.includes(draft.note) || draft.note.includes(note));

/** Strictest first. Every matcher of a rule must hold. */
const MATCH_RULES: Matcher[][] = [
  [hasSameNote, hasSameAmount, hasSameIndex],
  [hasSameNote, hasSameAmount],
  [hasSameNote],
  [hasRelatedNote, hasSameAmount],
  [hasRelatedNote, hasSameIndex],
  [hasSameAmount, hasSameIndex],
];

function getIdentity({ note, amount }: ParsedDraft, index: number): DraftIdentity {
  return { index, note: normalizeText(note), amount };
}

/** Returns the edit of each draft, by index. An edit goes to at most one draft. */
function matchEdits(
  drafts: readonly ParsedDraft[],
  edits: readonly DraftEdit[],
): Map<number, DraftEdit> {
  const identities = drafts.map(getIdentity);
  const unmatchedEdits = new Set(edits);
  const editByIndex = new Map<number, DraftEdit>();
  for (const matchers of MATCH_RULES) {
    for (const edit of unmatchedEdits) {
      const match = identities.find(
        (identity) =>
          !editByIndex.has(identity.index) &&
          matchers.every((matches) => matches(edit.target, identity)),
      );
      if (!match) continue;
      editByIndex.set(match.index, edit);
      unmatchedEdits.delete(edit);
    }
  }
  return editByIndex;
}

/** An amount retyped in the phrase is newer than the changes that depended on the previous one. */
function getCurrentChanges(draft: ParsedDraft, edit: DraftEdit | undefined): DraftChanges {
  if (!edit) return {};
  if (edit.target.amount === draft.amount) return edit.changes;
  const { amount, chargedAmount, toAmount, isRemoved, ...otherChanges } = edit.changes;
  return otherChanges;
}

/** Returns the changes that apply to each of drafts, in the same order. */
export function listDraftChanges(
  drafts: readonly ParsedDraft[],
  edits: readonly DraftEdit[],
): DraftChanges[] {
  const editByIndex = matchEdits(drafts, edits);
  return drafts.map((draft, index) => getCurrentChanges(draft, editByIndex.get(index)));
}

/** Returns edits with changes added to the draft at index. */
export function addDraftEdit(
  drafts: readonly ParsedDraft[],
  edits: readonly DraftEdit[],
  index: number,
  changes: DraftChanges,
): DraftEdit[] {
  const draft = drafts[index];
  if (!draft) throw new RangeError(`index ${index} is outside the ${drafts.length} drafts`);
  const previousEdit = matchEdits(drafts, edits).get(index);
  const edit = {
    target: getIdentity(draft, index),
    changes: { ...getCurrentChanges(draft, previousEdit), ...changes },
  };
  return [edit, ...edits.filter((other) => other !== previousEdit)];
}
