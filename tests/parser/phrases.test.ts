import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeDraft } from '../../scripts/phraseContext';
import { parseDrafts } from '../support/phraseParsing';

const DEFAULT_FIELDS = { date: '2027-01-13', account: 'Cash' };

/** The labels are model-written. An absent category or currency is not checked. */
describe.each(['phrases.jsonl', 'phrasesExtended.jsonl'])('%s', (fileName) => {
  const lines = readFileSync(join(__dirname, '../fixtures', fileName), 'utf8')
    .trim()
    .split('\n');

  it.each(lines.map((line) => JSON.parse(line)))(
    'parses $locale $phrase',
    ({ locale, phrase, expected }) => {
      const drafts = parseDrafts(phrase, locale).map(describeDraft);

      expect(drafts).toMatchObject(expected.map((draft) => ({ ...DEFAULT_FIELDS, ...draft })));
    },
  );
});
