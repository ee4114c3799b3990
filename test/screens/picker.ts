import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { useDraftStore } from '@/stores/draft-store';
import { getButton } from './actions';

/** Presses "Next" once it is enabled, and resolves to the draft that the editor receives. */
export async function submitPicker() {
  useDraftStore.setState({ draft: null });
  await waitFor(() => expect(getButton('Next')).toBeEnabled());
  fireEvent.press(getButton('Next'));
  await waitFor(() => expect(screen).toHavePathname('/editor'));
  return useDraftStore.getState().draft;
}
