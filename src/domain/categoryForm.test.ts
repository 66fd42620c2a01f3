import { appendKeywords, findKeywordError, findNameError } from './categoryForm';

test.each([
  ['  ', 'required'],
  ['x'.repeat(31), 'tooLong'],
  ['🍜'.repeat(30), null],
  [' CAFE ', 'taken'],
])('the name %j gives %s', (name, error) => {
  expect(findNameError(name, ['Café'])).toBe(error);
});

test('appendKeywords splits on commas and skips duplicates', () => {
  expect(appendKeywords(['Vet'], 'vet, dog food、猫,')).toEqual(['Vet', 'dog food', '猫']);
});

test('a keyword over 40 characters is refused', () => {
  expect(findKeywordError(['x'.repeat(41)])).toBe('tooLong');
});

test('more than 100 keywords are refused', () => {
  expect(findKeywordError(Array.from({ length: 101 }, (_, index) => `k${index}`))).toBe('tooMany');
});
