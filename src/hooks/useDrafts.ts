import { useMemo, useState } from 'react';

import { usePhraseParser } from './usePhraseParser';
import { useReferenceData } from '../contexts/referenceData';
import {
  addDraftEdit,
  type DraftChanges,
  type DraftEdit,
  listDraftChanges,
} from '../domain/draftEdits';
import { type Draft, resolveDraft } from '../domain/drafts';
import type { ParseResult } from '../domain/parser/types';

export interface IndexedDraft extends Draft {
  /** The position among the parsed drafts, removed ones included. */
  index: number;
}

export interface PhraseDrafts {
  phrase: string;
  /** Whether any part of phrase came from a recording. */
  isSpoken: boolean;
  result: ParseResult;
  drafts: IndexedDraft[];
  /** An empty phrase also clears the edits. */
  setPhrase(phrase: string): void;
  addSpokenText(text: string): void;
  changeDraft(index: number, changes: DraftChanges): void;
  removeDraft(index: number): void;
}

/** A phrase, parsed on every change, and the user's edits to its drafts. */
export function useDrafts(initialPhrase: string): PhraseDrafts {
  const parser = usePhraseParser();
  const { accountById, categoryById, rateTables } = useReferenceData();
  const [phrase, setPhraseText] = useState(initialPhrase);
  const [isSpoken, setIsSpoken] = useState(false);
  const [edits, setEdits] = useState<DraftEdit[]>([]);

  const result = useMemo(() => parser.parsePhrase(phrase), [parser, phrase]);
  const parsedDrafts = result.kind === 'drafts' ? result.drafts : [];
  const context = { accountById, categoryById, rateTables, categorizeNote: parser.categorizeNote };
  const changesByIndex = listDraftChanges(parsedDrafts, edits);
  const drafts = parsedDrafts.flatMap((parsed, index) => {
    const changes = changesByIndex[index] ?? {};
    return changes.isRemoved ? [] : { ...resolveDraft(parsed, changes, context), index };
  });

  function setPhrase(text: string): void {
    setPhraseText(text);
    if (text.trim() !== '') return;
    setEdits([]);
    setIsSpoken(false);
  }

  /** Continues unsaved drafts, so that a second recording can add an item or a missing amount. */
  function addSpokenText(text: string): void {
    const separator = parsedDrafts.at(-1)?.amount ? ', ' : ' ';
    setPhraseText(drafts.length > 0 ? phrase.trim() + separator + text : text);
    setIsSpoken(true);
  }

  function changeDraft(index: number, changes: DraftChanges): void {
    setEdits((current) => addDraftEdit(parsedDrafts, current, index, changes));
  }

  function removeDraft(index: number): void {
    if (drafts.length === 1) setPhrase('');
    else changeDraft(index, { isRemoved: true });
  }

  return { phrase, isSpoken, result, drafts, setPhrase, addSpokenText, changeDraft, removeDraft };
}
