import { ScrollView, View } from 'react-native';

import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';
import { openUserDatabase } from '@/storage/user-database';

import { useAddedCharactersStore } from '@/stores/added-characters-store';
import { useAlphanumericStore } from '@/stores/alphanumeric-store';
import { useDraftStore } from '@/stores/draft-store';
import { useFreeTextStore } from '@/stores/free-text-store';
import { useToastStore } from '@/ui/toast-store';
import { createFakeServices } from '../fake-services';

/** Jest lays nothing out, and a virtualised list renders no row until it can measure itself. */
function mockListMeasurements() {
  View.prototype.measure.mockImplementation(function reportSize(callback) {
    callback(0, 0, 390, this instanceof ScrollView ? 700 : 90, 0, 0);
  });
}

const STORES = [
  useAddedCharactersStore,
  useAlphanumericStore,
  useDraftStore,
  useFreeTextStore,
  useToastStore,
];

/** Resets the stores, and returns fake services with access to their empty `user.db`. */
export async function setUpApp() {
  mockListMeasurements();
  for (const store of STORES) store.setState(store.getInitialState(), true);
  const services = await createFakeServices();
  const connection = await services.databases.openUserConnection();
  const database = await openUserDatabase(connection);
  return {
    services,
    connection,
    database,
    listSavedTitles: async () => (await listSheetSummaries(database)).map(({ title }) => title),
    /** Makes SQLite refuse every write. */
    setReadOnly: (isReadOnly) => connection.executeQuery(`PRAGMA query_only = ${isReadOnly}`, []),
  };
}

/** Makes each read of `content.db` reject, until `mockRestore` is called on the result. */
export async function failContentReads(services) {
  const connection = await services.databases.openContentConnection();
  return jest.spyOn(connection, 'executeQuery').mockRejectedValue(new Error('SQLITE_IOERR'));
}
