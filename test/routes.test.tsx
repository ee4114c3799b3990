import { readdirSync } from 'node:fs';

import { fireEvent, screen } from 'expo-router/testing-library';
import { getWarnings } from 'react-native-css-interop/test';

import { buildSheet } from './build-sheet';
import { registerNativeStyles } from './register-native-styles';
import { renderApp } from './render-app';
import { saveSheet } from './save-sheet';
import { advanceTime } from './screens/actions';
import { setUpApp } from './screens/set-up-app';

/** Each round lets a query settle, and measures the views that its result has mounted. */
const RENDER_ROUND_COUNT = 5;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } };

const ROUTES = [
  { file: '(tabs)/index.tsx', url: '/', expected: 'Not checked in' },
  { file: '(tabs)/library.tsx', url: '/library', expected: 'Select' },
  { file: '(tabs)/practice-log.tsx', url: '/practice-log', expected: 'Check in today' },
  { file: '(tabs)/settings.tsx', url: '/settings', expected: 'Clear all data' },
  { file: '+not-found.tsx', url: '/no-such-route', expected: /Home/ },
  { file: 'about/index.tsx', url: '/about', expected: /licen/i },
  { file: 'about/licences/[licenceIndex].tsx', url: '/about/licences/0', expected: 'Back' },
  { file: 'about/licences/index.tsx', url: '/about/licences', expected: /Andika/ },
  { file: 'alphanumeric.tsx', url: '/alphanumeric', expected: 'Next' },
  { file: 'classics/[collectionId].tsx', url: '/classics/tang', expected: /咏鹅/ },
  { file: 'classics/index.tsx', url: '/classics', expected: /Tang/ },
  {
    file: 'classics/piece/[pieceId].tsx',
    url: '/classics/piece/tang-jing-ye-si',
    expected: /床前明月光/,
  },
  { file: 'editor.tsx', url: '/editor?sheetId=sheet-1', expected: /^Page 1 of 1: / },
  { file: 'free-text.tsx', url: '/free-text', expected: 'Next' },
  { file: 'pen-control.tsx', url: '/pen-control', expected: 'Next' },
  { file: 'photo-scan.tsx', url: '/photo-scan', expected: /photo/i },
  { file: 'stroke-order.tsx', url: '/stroke-order?character=永', expected: 'Replay' },
  { file: 'textbook/[lessonId].tsx', url: '/textbook/2024-g2-s1-u1-reading-1', expected: /两/ },
  { file: 'textbook/index.tsx', url: '/textbook', expected: /Grade/ },
  { file: 'textbook/unit.tsx', url: '/textbook/unit?grade=1&semester=1&unit=1', expected: 'Print' },
  { file: 'trace.tsx', url: '/trace?character=永', expected: /永/ },
];

function findHostElements(isMatch) {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && isMatch(node));
}

async function renderRoute(url) {
  registerNativeStyles();
  const { services, database } = await setUpApp();
  await saveSheet(database, buildSheet(), new Date(2027, 0, 1));
  renderApp(url, services);
  for (let round = 0; round < RENDER_ROUND_COUNT; round++) {
    await advanceTime(100);
    for (const view of findHostElements(({ props }) => props.onLayout)) {
      fireEvent(view, 'layout', LAYOUT_EVENT);
    }
  }
  await advanceTime(100);
}

/** Collects all output. NativeWind reports a class change that remounts a view with `log`. */
function recordConsole() {
  const messages = [];
  for (const method of ['error', 'warn', 'log']) {
    jest.spyOn(console, method).mockImplementation((...parts) => messages.push(parts.join(' ')));
  }
  return messages;
}

/** NativeWind drops the `auto` of `flex-auto`, which is React Native's default `flexBasis`. */
function listUnsupportedClasses() {
  return [...getWarnings().keys()].filter((className) => className !== 'flex-auto');
}

/** Lists the classes of components that NativeWind ignores, except the icon library's own. */
function listUnappliedClasses() {
  return findHostElements(({ props }) => props.className)
    .map(({ props }) => props.className)
    .filter((className) => !className.startsWith('lucide'));
}

test('ROUTES lists every route file', () => {
  const routeFiles = readdirSync('src/app', { recursive: true }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );

  expect(ROUTES.map(({ file }) => file)).toEqual(routeFiles.sort());
});

test.each(ROUTES)('$url renders with native styles and no warning', async ({ url, expected }) => {
  const consoleMessages = recordConsole();

  await renderRoute(url);

  expect(screen.getAllByLabelText(expected)[0]).toBeOnTheScreen();
  expect(consoleMessages).toEqual([]);
  expect(listUnsupportedClasses()).toEqual([]);
  expect(listUnappliedClasses()).toEqual([]);
});
