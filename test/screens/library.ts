import { fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_LAYOUT } from '@/sheet/layout';

import { buildHanContent, buildSheet } from '../build-sheet';
import { renderApp } from '../render-app';
import { findButton } from './actions';

export const SAVED_AT = new Date(2027, 0, 10, 9);
export const SHEETS = [
  buildSheet({ id: 'lesson', title: 'Lesson' }),
  buildSheet({
    id: 'poem',
    title: 'Poem',
    sourceType: 'classic',
    content: buildHanContent({ text: '明月', readings: ['míng', 'yuè'] }),
    layout: { ...DEFAULT_LAYOUT, paper: 'Letter' },
  }),
];

export async function openLibrary(services) {
  renderApp('/library', services);
  await findButton(/^Lesson, /);
}

export function searchLibrary(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

export function corruptPoemContent(connection) {
  return connection.executeQuery("update sheets set content = '{' where id = 'poem'", []);
}
