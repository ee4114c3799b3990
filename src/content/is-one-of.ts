import { type Column, type SQL, sql } from 'drizzle-orm';

/** Like `inArray`, but binds one JSON parameter, so that `values` can have any length. */
export function isOneOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
