import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { useDraftStore } from '@/stores/draft-store';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function getNextButton() {
  return screen.getByRole('button', { name: 'Next' });
}

/** Presses "Next" once it is enabled, and resolves to the draft that the editor receives. */
export async function submitPicker() {
  useDraftStore.setState({ draft: null });
  await waitFor(() => expect(getNextButton()).toBeEnabled());
  fireEvent.press(getNextButton());
  await waitFor(() => expect(screen).toHavePathname('/editor'));
  return useDraftStore.getState().draft;
}

/** Makes each read of `content.db` reject, until `mockRestore` is called on the result. */
export async function failContentReads(services) {
  const connection = await services.databases.openContentConnection();
  return jest.spyOn(connection, 'executeQuery').mockRejectedValue(new Error('SQLITE_IOERR'));
}
