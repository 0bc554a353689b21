import { parseAreaName } from '@lib/watch/parseAreaName';

test('trims and collapses whitespace', () => {
  expect(parseAreaName('  East \n Cape\u00A0')).toEqual({ ok: true, value: 'East Cape' });
});

test.each(['', '   ', '\u200B'])('rejects the blank name %p', (text) => {
  expect(parseAreaName(text).message).toBe('Enter a name for this area.');
});

test.each(['a', '東', '𠮷', 'कि', 'e\u0301', '👨‍👩‍👧'])('accepts 40 of %p but not 41', (character) => {
  expect([40, 41].map((count) => parseAreaName(character.repeat(count)).ok)).toEqual([true, false]);
});
