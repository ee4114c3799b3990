import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fake-services';
import { renderApp } from '../../../test/render-app';
import { getButton, pressButton, pressControl } from '../../../test/screens/actions';
import { submitPicker } from '../../../test/screens/picker';

beforeEach(async () => {
  renderApp('/pen-control', await createFakeServices());
  await screen.findByText('Rows per pattern');
});

test('Next is disabled until a pattern is selected', () => {
  expect(screen.getByText('Pick a pattern')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

test('patterns print from basic to advanced, whatever the order of selection', async () => {
  await pressControl('checkbox', 'Spirals, difficulty 3 of 3');
  await pressControl('checkbox', 'Vertical lines, difficulty 1 of 3');

  const { content } = await submitPicker();

  expect(content.patternIds).toEqual(['vertical', 'spiral']);
});

test.each([
  { label: 'Decrease: Rows per pattern', pressCount: 3, expected: 1 },
  { label: 'Increase: Rows per pattern', pressCount: 18, expected: 20 },
])('rowsPerPattern stops at $expected', async ({ label, pressCount, expected }) => {
  await pressButton('Select all');
  for (let index = 0; index < pressCount; index++) await pressButton(label);

  const { content } = await submitPicker();

  expect(content.rowsPerPattern).toBe(expected);
});

test('"Fill one page" shares the 14 rows of a page between the patterns', async () => {
  await pressControl('checkbox', 'Spirals, difficulty 3 of 3');
  await pressControl('checkbox', 'Vertical lines, difficulty 1 of 3');

  await pressButton('Fill one page');

  expect(screen.getByText('1 page · 14 rows')).toBeOnTheScreen();
});
