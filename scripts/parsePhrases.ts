// For each JSON line {locale, phrase} of a file, prints the JSON array of its drafts.
import { readFileSync } from 'node:fs';

import { createPhraseContext, describeDraft } from './phraseContext';
import { createPhraseParser } from '../src/domain/parser';

const [inputPath] = process.argv.slice(2);
if (!inputPath) {
  console.error('Usage: npm run -s parse:phrases -- FILE');
  process.exit(2);
}

for (const line of readFileSync(inputPath, 'utf8').split('\n')) {
  if (line.trim() === '') continue;
  const { locale, phrase }: { locale: string; phrase: string } = JSON.parse(line);
  const result = createPhraseParser(createPhraseContext(locale)).parsePhrase(phrase);
  console.log(JSON.stringify(result.kind === 'drafts' ? result.drafts.map(describeDraft) : []));
}
