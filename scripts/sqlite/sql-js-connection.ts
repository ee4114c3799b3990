import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

/** Adapts a sql.js database, which scripts, tests and the preview use in place of expo-sqlite. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async executeQuery(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
