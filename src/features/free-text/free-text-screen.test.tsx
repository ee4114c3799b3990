import { fireEvent, screen } from 'expo-router/testing-library';

import { useFreeTextStore } from '@/stores/free-text-store';

import { renderApp } from '../../../test/render-app';
import { getButton, pressButton, pressControl } from '../../../test/screens/actions';
import { submitPicker } from '../../../test/screens/picker';
import { failContentReads, setUpApp } from '../../../test/screens/set-up-app';

const CHARACTER_IN_NO_TYPEFACE = '\u{20000}';

let services;

function getField() {
  return screen.getByLabelText('Text to practise');
}

async function enterText(text) {
  renderApp('/free-text', services);
  fireEvent.changeText(await screen.findByLabelText('Text to practise'), text);
}

beforeEach(async () => {
  ({ services } = await setUpApp());
});

test.each([
  { input: '', expected: 'Enter some text' },
  { input: ' \n\u3000', expected: 'No Chinese characters yet' },
  { input: '，。！', expected: 'No Chinese characters yet' },
  { input: '😀', expected: 'No Chinese characters yet' },
  { input: CHARACTER_IN_NO_TYPEFACE, expected: 'No Chinese characters yet' },
])('Next is disabled with its reason for "$input"', async ({ input, expected }) => {
  await enterText(input);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

test('text starts as a drill with readings from its context', async () => {
  await enterText('山重水复');

  expect(await submitPicker()).toMatchObject({
    title: '山重水复',
    sourceType: 'freeText',
    content: { readings: ['shān', 'chóng', 'shuǐ', 'fù'] },
    layout: { exercise: 'drill' },
  });
});

test.each([
  { input: '\u2F08\u2F1D', expected: '人口' },
  { input: '學隨', expected: '學隨' },
  { input: '玥珺〇𬨎', expected: '玥珺〇𬨎' },
])('$input is printed as $expected', async ({ input, expected }) => {
  await enterText(input);

  const { content } = await submitPicker();

  expect(content.text).toBe(expected);
});

test('invisible characters are not counted and cause no notice', async () => {
  await enterText('\uFEFF春\u200B天\uFE0F\r\n\r\n来\u3000了\u00A0');

  expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
  expect(screen.queryByText(/Left off/)).toBeNull();
});

test('a notice names the removed emoji and Latin letters', async () => {
  await enterText('春天😀OK');

  expect(screen.getByText('Left off the sheet: 😀 O K')).toBeOnTheScreen();
});

test('Next stays on the screen until a character in no typeface has been named', async () => {
  await enterText('春');
  await screen.findByText('1 page');
  fireEvent.changeText(getField(), `春${CHARACTER_IN_NO_TYPEFACE}`);

  fireEvent.press(getButton('Next'));

  await screen.findByText(`Left off the sheet: ${CHARACTER_IN_NO_TYPEFACE}`);
  expect(screen).toHavePathname('/free-text');
});

test('a paste of 1 MB is refused, and the earlier text is kept', async () => {
  await enterText('春天');

  fireEvent.changeText(getField(), '字'.repeat(350_000));

  expect(await screen.findByText(/^Over 2,000 characters/)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('春天');
});

test.each([2001, 20_000])('%i characters are refused and kept', async (length) => {
  await enterText('春'.repeat(length));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Over 2,000 characters. Split the text into several sheets.',
  );
  expect(getButton('Next')).toBeDisabled();
  expect(getField().props.value).toHaveLength(length);
});

test('text past 60 pages is refused with the offer of a passage', async () => {
  await enterText('春'.repeat(2000));

  await screen.findByText('Too much text — split into several sheets.');

  expect(getButton('Next')).toBeDisabled();
  expect(getButton('Use passage')).toBeOnTheScreen();
});

test('a passage is not offered where it would also pass 60 pages', async () => {
  await enterText('春\n'.repeat(1000));

  await screen.findByText('Too much text — split into several sheets.');

  expect(screen.queryByRole('button', { name: 'Use passage' })).toBeNull();
});

test('the selected exercise reaches the editor', async () => {
  await enterText('春天 花朵');
  await pressControl('radio', 'Dictation');

  const { layout } = await submitPicker();

  expect(layout.exercise).toBe('dictation');
});

test.each([
  { action: 'Remove duplicates', expected: '好学习，天向上' },
  { action: 'Clear', expected: '' },
])('"$action" changes the text and can be undone', async ({ action, expected }) => {
  await enterText('好好学习，天天向上');

  await pressButton(action);
  expect(getField()).toHaveDisplayValue(expected);

  await pressButton('Undo');
  expect(getField()).toHaveDisplayValue('好好学习，天天向上');
});

test('a dictation does not offer "Remove duplicates"', async () => {
  await enterText('一心一意');

  await pressControl('radio', 'Dictation');

  expect(screen.queryByText('Remove duplicates')).not.toBeOnTheScreen();
});

test('text is kept after leaving the screen', async () => {
  await enterText('春天');
  await pressButton('Back');

  await pressButton('Free text');

  expect(getField()).toHaveDisplayValue('春天');
});

test('edited text from a photo keeps the sourceType photo', async () => {
  useFreeTextStore.setState({ text: '春夭', sourceType: 'photo' });
  await enterText('春天');

  const { sourceType } = await submitPicker();

  expect(sourceType).toBe('photo');
});

test('a failed lookup is reported, and a retry opens the editor', async () => {
  await enterText('春');
  await screen.findByText('1 page');
  const failure = await failContentReads(services);
  fireEvent.changeText(getField(), '春天');
  fireEvent.press(getButton('Next'));
  await screen.findByText(/Could not prepare the sheet/);
  failure.mockRestore();

  const { content } = await submitPicker();

  expect(content.readings).toEqual(['chūn', 'tiān']);
});
