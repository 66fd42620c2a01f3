import { addDraftEdit, listDraftChanges } from './draftEdits';
import { buildParsedDraft } from '../../tests/support/factories';

const taxi = buildParsedDraft({ note: 'Taxi', amount: '30' });
const coffee = buildParsedDraft({ note: 'Coffee', amount: '4' });
const CHANGES = { categoryId: 'travel' };

test('an edit stays with its draft when another is typed before it', () => {
  const edits = addDraftEdit([taxi], [], 0, CHANGES);

  expect(listDraftChanges([coffee, taxi], edits)).toEqual([{}, CHANGES]);
});

test('an edit stays with its draft while the note grows', () => {
  const edits = addDraftEdit([taxi], [], 0, CHANGES);

  expect(listDraftChanges([{ ...taxi, note: 'Taxi home' }], edits)).toEqual([CHANGES]);
});

test('an edit does not pass to an unrelated draft at the same index', () => {
  const edits = addDraftEdit([taxi], [], 0, CHANGES);

  expect(listDraftChanges([coffee], edits)).toEqual([{}]);
});

test('an edit applies to only one of two equal drafts', () => {
  const edits = addDraftEdit([coffee, coffee], [], 1, CHANGES);

  expect(listDraftChanges([coffee, coffee], edits)).toEqual([{}, CHANGES]);
});

test('edits to one draft accumulate', () => {
  const firstEdits = addDraftEdit([taxi], [], 0, CHANGES);

  const edits = addDraftEdit([taxi], firstEdits, 0, { note: 'Airport' });

  expect(listDraftChanges([taxi], edits)).toEqual([{ ...CHANGES, note: 'Airport' }]);
});

test('an amount retyped in the phrase replaces an edited amount and keeps the other changes', () => {
  const edits = addDraftEdit([taxi], [], 0, { ...CHANGES, amount: '35' });

  expect(listDraftChanges([{ ...taxi, amount: '38' }], edits)).toEqual([CHANGES]);
});

test('a removed draft returns when its amount is retyped', () => {
  const edits = addDraftEdit([taxi, coffee], [], 1, { isRemoved: true });

  expect(listDraftChanges([taxi, { ...coffee, amount: '5' }], edits)).toEqual([{}, {}]);
});
