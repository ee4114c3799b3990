import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../test/fake-services';
import { renderApp } from '../../test/render-app';

test('a launch deletes the exports of the previous launch', async () => {
  const services = await createFakeServices();

  renderApp('/', services);
  await screen.findByRole('tab', { name: 'Home' });

  expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('a retry after a failed content copy opens Home', async () => {
  const services = await createFakeServices();
  services.databases.openContentConnection.mockRejectedValueOnce(new Error('ENOSPC'));
  renderApp('/', services);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const services = await createFakeServices();
  const connection = await services.databases.openUserConnection();
  await connection.executeQuery('PRAGMA user_version = 999', []);

  renderApp('/', services);

  expect(await screen.findByText('Please update the app')).toBeOnTheScreen();
});
