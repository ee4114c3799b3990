import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../test/fake-services';
import { renderApp } from '../../test/render-app';
import { pressButton } from '../../test/screens/actions';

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

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const services = await createFakeServices();
  const connection = await services.databases.openUserConnection();
  await connection.executeQuery('PRAGMA user_version = 999', []);

  renderApp('/', services);

  expect(await screen.findByText('Please update the app')).toBeOnTheScreen();
});

test('a failed migration keeps the stored data, and a retry opens Home', async () => {
  const services = await createFakeServices();
  const connection = await services.databases.openUserConnection();
  // The first migration fails when it creates a table of the same name.
  await connection.executeQuery("create table sheets as select '静夜思' as title", []);
  renderApp('/', services);
  await screen.findByText('Could not open your data');
  await connection.executeQuery('alter table sheets rename to earlier_sheets', []);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(await connection.executeQuery('select * from earlier_sheets', [])).toEqual([['静夜思']]);
});
