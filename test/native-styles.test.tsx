import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { registerNativeStyles } from './register-native-styles';

beforeEach(registerNativeStyles);

test.each([
  { className: 'p-4', expected: { padding: 16 } },
  { className: 'bg-black/50', expected: { backgroundColor: '#00000080' } },
  { className: 'inset-0', expected: { inset: 0 } },
  { className: 'basis-0', expected: { flexBasis: 0 } },
  { className: 'flex-auto', expected: { flexGrow: 1, flexShrink: 1 } },
  { className: 'leading-[21px]', expected: { lineHeight: 21 } },
  { className: 'pointer-events-none', expected: { pointerEvents: 'none' } },
  {
    className: '-rotate-3',
    expected: { transform: expect.arrayContaining([{ rotate: '-3deg' }]) },
  },
])('$className yields $expected', ({ className, expected }) => {
  render(<View testID="view" className={className} />);

  expect(screen.getByTestId('view').props.style).toEqual(expected);
});

test('a colour token follows a change to dark mode', () => {
  render(<Text>永</Text>);
  expect(screen.getByText('永')).toHaveStyle({ color: '#23201c' });

  act(() => colorScheme.set('dark'));

  expect(screen.getByText('永')).toHaveStyle({ color: '#f1ebe0' });
});

test('a pressed control is dimmed', () => {
  render(<Touchable label="Print" />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.6);
});
