import { type RawBuilder, sql } from 'kysely';

/** The name of the user that `userIdColumn` refers to. It is null from the moment of the deletion request. */
export function selectUserName(userIdColumn: string): RawBuilder<string | null> {
  return sql`(select name from active_users where active_users.id = ${sql.ref(userIdColumn)})`;
}
