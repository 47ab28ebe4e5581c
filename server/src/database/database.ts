import type { Pool, PoolClient } from 'pg';

/**
 * Runs SQL as prepared statements. Each distinct `text` stays prepared on its connection, so
 * anything that varies by request belongs in `values`.
 */
export interface Database {
  queryRows: <Row>(text: string, values?: unknown[]) => Promise<Row[]>;
  /** Returns the first row, or null when there is none. */
  queryRow: <Row>(text: string, values?: unknown[]) => Promise<Row | null>;
  /** Returns the number of affected rows. */
  execute: (text: string, values?: unknown[]) => Promise<number>;
  /** Inside a transaction, `work` joins that transaction. `client` is for `COPY`. */
  runTransaction: <Result>(
    work: (transaction: Database, client: PoolClient) => Promise<Result>,
  ) => Promise<Result>;
}

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string {
  let name = statementNamesByText.get(text);
  if (name === undefined) {
    name = `statement_${statementNamesByText.size}`;
    statementNamesByText.set(text, name);
  }
  return name;
}

function createQueries(connection: Pool | PoolClient): Omit<Database, 'runTransaction'> {
  function runStatement(text: string, values?: unknown[]) {
    return connection.query({ name: getStatementName(text), text, values });
  }

  return {
    queryRows: async (text, values) => (await runStatement(text, values)).rows,
    queryRow: async (text, values) => (await runStatement(text, values)).rows[0] ?? null,
    execute: async (text, values) => (await runStatement(text, values)).rowCount ?? 0,
  };
}

function createTransaction(client: PoolClient): Database {
  const transaction: Database = {
    ...createQueries(client),
    runTransaction: work => work(transaction, client),
  };
  return transaction;
}

export function createDatabase(pool: Pool): Database {
  return {
    ...createQueries(pool),

    async runTransaction(work) {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await work(createTransaction(client), client);
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    },
  };
}
