import { correctTypo, createTypoIndex } from './typos';

const index = createTypoIndex(['coffee', 'restaurant', 'battle', 'pint']);

it.each([
  ['a deletion', 'cofee', 'coffee'],
  ['an insertion', 'cofffee', 'coffee'],
  ['a transposition', 'restaurnat', 'restaurant'],
  ['a substitution', 'restaurent', 'restaurant'],
])('corrects %s in %j', (_, word, expected) => {
  expect(correctTypo(index, word)).toBe(expected);
});

it.each([
  ['a substitution in a short word', 'bottle'],
  ['a word near a very short term', 'paint'],
  ['a word two edits away', 'resturnat'],
])('leaves %s: %j', (_, word) => {
  expect(correctTypo(index, word)).toBeUndefined();
});
