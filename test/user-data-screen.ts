import { act } from 'expo-router/testing-library';
import { ScrollView, View } from 'react-native';

import { openUserDatabase } from '@/storage/user-database';
import { useToastStore } from '@/ui/toast-store';

import { createFakeServices } from './fake-services';

/** Jest lays nothing out, and a virtualised list renders no row until it can measure itself. */
function mockListMeasurements() {
  View.prototype.measure.mockImplementation(function reportSize(callback) {
    callback(0, 0, 390, this instanceof ScrollView ? 700 : 90, 0, 0);
  });
}

/** Prepares a test of a screen that lists rows of `user.db`. */
export async function setUpUserDataScreen() {
  mockListMeasurements();
  useToastStore.setState(useToastStore.getInitialState());
  const services = await createFakeServices();
  const connection = await services.databases.openUserConnection();
  return {
    services,
    connection,
    database: await openUserDatabase(connection),
    setReadOnly: (isReadOnly) => connection.executeQuery(`PRAGMA query_only = ${isReadOnly}`, []),
  };
}

export function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}
