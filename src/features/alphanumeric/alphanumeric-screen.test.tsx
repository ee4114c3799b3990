import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';
import { getButton, pressControl } from '../../../test/screens/actions';
import { submitPicker } from '../../../test/screens/picker';
import { setUpApp } from '../../../test/screens/set-up-app';

function getField() {
  return screen.getByLabelText(/to practise$/);
}

async function enterText(mode, text) {
  await pressControl('radio', mode);
  fireEvent.changeText(getField(), text);
}

beforeEach(async () => {
  const { services } = await setUpApp();
  renderApp('/alphanumeric', services);
});

test.each([
  {
    mode: 'Pinyin',
    input: 'nv3 hai2 lü4 liu2 gui4 ju3 ma5',
    expected: { syllables: ['nǚ', 'hái', 'lǜ', 'liú', 'guì', 'jǔ', 'ma'] },
  },
  { mode: 'Pinyin', input: 'ma\u0304 ɡɑ', expected: { syllables: ['mā', 'ga'] } },
  { mode: 'Pinyin', input: '长大', expected: { syllables: ['zhǎng', 'dà'] } },
  { mode: 'English', input: 'It’s\nＡＢＣ１２３', expected: { lines: ["It's", 'ABC123'] } },
  {
    mode: 'Numbers',
    input: '3*4 3x4 3×4＝',
    expected: { lines: ['3 × 4 =', '3 × 4 =', '3 × 4 ='], preset: null },
  },
])('$mode mode passes $input to the editor', async ({ mode, input, expected }) => {
  await enterText(mode, input);

  const { content } = await submitPicker();

  expect(content).toMatchObject(expected);
});

test.each([
  { mode: 'Pinyin', input: 'ni3 zhogn', expected: /^“zhogn” is not a pinyin syllable/ },
  { mode: 'Numbers', input: '1+1 3-5', expected: /^“3-5” has an answer below zero/ },
])('the error for $input names the token and the cause', async ({ mode, input, expected }) => {
  await enterText(mode, input);

  expect(getButton('Next')).toBeDisabled();
  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('a half-typed syllable shows no error before a pause', async () => {
  await enterText('Pinyin', 'zho');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a notice names the removed symbols', async () => {
  await enterText('English', 'cat 猫 🐱');

  expect(screen.getByText('Left off the sheet: 猫 🐱')).toBeOnTheScreen();
});

test('each mode keeps its own text', async () => {
  await enterText('Pinyin', 'ni3');
  await enterText('English', 'cat');

  await pressControl('radio', 'Pinyin');

  expect(getField()).toHaveDisplayValue('ni3');
});

test.each([
  { mode: 'Pinyin', preset: 'Initials', expected: '23 syllables' },
  { mode: 'Pinyin', preset: 'Finals', expected: '24 syllables' },
  { mode: 'Pinyin', preset: 'Whole syllables', expected: '16 syllables' },
  { mode: 'English', preset: 'Alphabet', expected: '26 lines' },
  { mode: 'Numbers', preset: 'Digits 0–9', expected: '10 items' },
  { mode: 'Numbers', preset: 'Subtraction', expected: '30 items' },
])('the preset $preset has $expected', async ({ mode, preset, expected }) => {
  await pressControl('radio', mode);

  await pressControl('radio', preset);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('typed text can be restored after two presets', async () => {
  await enterText('Pinyin', 'ni3 hao3');
  await pressControl('radio', 'Initials');
  await pressControl('radio', 'Finals');

  await pressControl('radio', 'My text');

  expect(getField()).toHaveDisplayValue('ni3 hao3');
});

test('a generated set keeps its preset and takes its name', async () => {
  await pressControl('radio', 'Numbers');
  await pressControl('radio', 'Addition');

  expect(await submitPicker()).toMatchObject({
    title: 'Addition',
    sourceType: 'numbers',
    content: { preset: 'addition' },
  });
});

test('an edited set loses its preset', async () => {
  await pressControl('radio', 'Numbers');
  await pressControl('radio', 'Addition');
  fireEvent.changeText(getField(), '1+1');

  const { content } = await submitPicker();

  expect(content.preset).toBeNull();
});
