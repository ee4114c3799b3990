import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { openSqliteConnection } from '@/device/sqlite-connection';
import type { Databases } from '@/services/services';
import type { SqlConnection } from '@/services/sql-connection';
import { openUserDatabase } from '@/storage/user-database';

import { throwIfFault, type Fault } from './faults';
import contentAsset from '../generated/content.db';
import { createSqlJsConnection } from '../scripts/sqlite/sql-js-connection';

function injectFaults(connection: SqlConnection, readFault: Fault): SqlConnection {
  return {
    async executeQuery(sql, parameters) {
      if (/^select/i.test(sql)) throwIfFault(readFault);
      if (/^(insert|update|delete)/i.test(sql)) throwIfFault('userWrite');
      return connection.executeQuery(sql, parameters);
    },
  };
}

/**
 * `user.db` goes through the phone's own expo-sqlite adapter. `content.db` is held in memory by
 * sql.js, because expo-sqlite takes several seconds to import it into browser storage.
 */
export const previewDatabases: Databases = {
  async openContentConnection() {
    throwIfFault('contentOpen');
    const [sqlJs, response] = await Promise.all([
      initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri }),
      fetch(Asset.fromModule(contentAsset).uri),
    ]);
    const database = new sqlJs.Database(new Uint8Array(await response.arrayBuffer()));
    return injectFaults(createSqlJsConnection(database), 'contentRead');
  },

  async openUserConnection() {
    throwIfFault('userOpen');
    const connection = await openSqliteConnection('user.db');
    const seed = new URLSearchParams(location.search).get('seed');
    if (seed === 'small' || seed === 'large') {
      const { seedLibrary } = await import('./seed-library');
      await seedLibrary(await openUserDatabase(connection), seed, new Date());
    }
    return injectFaults(connection, 'userRead');
  },
};
