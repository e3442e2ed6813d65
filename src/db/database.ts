import { createQueue } from '../domain/queue';
import type { Clock } from '../services/clock';
import { migrate } from './migrate';
import { inTransaction, type Reader, type SqlConnection } from './sql';
import { createTransaction, type Change, type Transaction } from './transaction';

export interface Database extends Reader {
  /** All of `work` happens or none of it. Inside, query through `transaction`: the database would wait for ever. */
  write<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Calls back after each write that changed the mediator's rows. Returns the way to stop. */
  onChange(listener: (changes: Change[]) => void): () => void;
}

export async function openDatabase(connection: SqlConnection, clock: Clock): Promise<Database> {
  // Without secure_delete, a purged file's text would stay readable in the database's free pages.
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrate(connection);

  const listeners = new Set<(changes: Change[]) => void>();
  // There is one connection, so a query made during a transaction would join it and be rolled back with it.
  const inTurn = createQueue();

  return {
    all: (sql, params) => inTurn(() => connection.all(sql, params)),
    async write(work) {
      const changes: Change[] = [];
      const transaction = createTransaction(connection, clock, (change) => changes.push(change));
      const result = await inTurn(() => inTransaction(connection, () => work(transaction)));
      if (changes.length > 0) listeners.forEach((listener) => listener(changes));
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Calls back after each write to one of these tables. Returns the way to stop. */
export function watchTables(
  db: Database,
  tables: readonly { name: string }[],
  listener: () => void,
): () => void {
  return db.onChange((changes) => {
    if (changes.some((change) => tables.some(({ name }) => name === change.table))) listener();
  });
}
