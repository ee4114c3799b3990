import { strFromU8, strToU8 } from 'fflate';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

type RecordedValue = Exclude<SqlValue, Uint8Array> | { latin1: string };

/** The rows of each query, as JSON. It stands in for SQLite, which the Hermes CLI lacks. */
export type QueryRecording = Record<string, RecordedValue[][]>;

function getQueryKey(sql: string, parameters: readonly SqlValue[]): string {
  return JSON.stringify([sql, parameters]);
}

function encodeValue(value: SqlValue): RecordedValue {
  return value !== null && typeof value === 'object' ? { latin1: strFromU8(value, true) } : value;
}

function decodeValue(value: RecordedValue): SqlValue {
  return value !== null && typeof value === 'object' ? strToU8(value.latin1, true) : value;
}

/** Returns a connection that adds each result of `connection` to `recording`. */
export function createRecordingConnection(
  connection: SqlConnection,
  recording: QueryRecording,
): SqlConnection {
  return {
    async executeQuery(sql, parameters) {
      const rows = await connection.executeQuery(sql, parameters);
      recording[getQueryKey(sql, parameters)] = rows.map((row) => row.map(encodeValue));
      return rows;
    },
  };
}

/** Decodes `recording` at once, so that a later query costs only a lookup. */
export function createReplayConnection(recording: QueryRecording): SqlConnection {
  const rowsByKey = new Map(
    Object.entries(recording).map(([key, rows]) => [key, rows.map((row) => row.map(decodeValue))]),
  );
  return {
    async executeQuery(sql, parameters) {
      const key = getQueryKey(sql, parameters);
      const rows = rowsByKey.get(key);
      if (!rows) throw new Error(`recording has no query ${key}`);
      return rows;
    },
  };
}
