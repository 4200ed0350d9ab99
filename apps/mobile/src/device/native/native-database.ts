import { open } from '@op-engineering/op-sqlite';
import type { ExecuteSql, SqlDatabase, SqlValue } from '../device';

export function createNativeDatabase(): SqlDatabase {
  const connection = open({ name: 'league.sqlite' });
  connection.executeSync('pragma journal_mode = WAL');
  // With NORMAL, a power loss can undo a commit that the referee saw as recorded.
  connection.executeSync('pragma synchronous = FULL');

  return {
    async runTransaction<Result>(work: (execute: ExecuteSql) => Promise<Result>) {
      let result: Result | undefined;
      await connection.transaction(async (transaction) => {
        result = await work(async <Row>(sql: string, parameters?: SqlValue[]) => {
          const { rows } = await transaction.execute(sql, parameters);
          return rows as Row[];
        });
        // op-sqlite does not await its implicit commit, so a failed one would pass for success.
        await transaction.commit();
      });
      return result as Result;
    },
  };
}
