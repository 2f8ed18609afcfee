import type {SqlConnection} from '@/lib/database/types';

/**
 * Fails every `statementType` on `tableName` until the returned function is called.
 * Unlike with `failNextWrite`, a background write to another table cannot consume the failure.
 */
export async function failTableWrites(
  connection: Pick<SqlConnection, 'exec'>,
  statementType: 'INSERT' | 'UPDATE' | 'DELETE',
  tableName: string,
) {
  await connection.exec(
    `CREATE TRIGGER injectedFault BEFORE ${statementType} ON ${tableName}
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  return () => connection.exec('DROP TRIGGER injectedFault');
}
