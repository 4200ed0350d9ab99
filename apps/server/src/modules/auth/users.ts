import type { Language } from '@league/domain';
import type { Database } from '../../database/database';

export interface User {
  id: string;
  email: string;
  displayName: string | null;
}

/** The user with `email`, created if there is none. A given `language` replaces the stored one. */
export function upsertUser(database: Database, email: string, language?: Language): Promise<User> {
  return database
    .insertInto('users')
    .values({ email, language })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((eb) => ({ language: language ?? eb.ref('users.language') })),
    )
    .returning(['id', 'email', 'displayName'])
    .executeTakeFirstOrThrow();
}
