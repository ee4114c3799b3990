import { removeDuplicateCharacters } from './remove-duplicate-characters';

test.each([
  ['好好学习，\n天天向上，', '好学习，\n天向上，'],
  ['人\u2F08𬨎𬨎', '人𬨎'],
])('%j becomes %j', (input, expected) => {
  expect(removeDuplicateCharacters(input)).toBe(expected);
});
