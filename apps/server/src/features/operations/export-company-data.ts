import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { sql } from 'kysely';
import { ZipFile } from 'yazl';

import type { Transaction } from '../../db/database';
import type { FileResponse, LongRunningContext } from '../../http/handle';

/** Tables that hold request bookkeeping or credentials, not the company's records. */
const EXCLUDED_TABLES = ['idempotency_keys', 'invitations'];

async function listCompanyTables(transaction: Transaction): Promise<string[]> {
  // The request role can read exactly the tables that are isolated by company.
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relrowsecurity and has_table_privilege(oid, 'select')
    order by relname`.execute(transaction);
  return rows.map(({ name }) => name).filter((name) => !EXCLUDED_TABLES.includes(name));
}

async function* readJsonLines(transaction: Transaction, tableName: string): AsyncGenerator<Buffer> {
  await sql`declare export_rows cursor for select to_jsonb(t)::text as line from ${sql.table(tableName)} t`.execute(
    transaction,
  );
  for (;;) {
    const { rows } = await sql<{ line: string }>`fetch 200 from export_rows`.execute(transaction);
    if (rows.length === 0) break;
    yield Buffer.from(rows.map(({ line }) => `${line}\n`).join(''));
  }
  await sql`close export_rows`.execute(transaction);
}

async function writeArchive(
  { services, member }: LongRunningContext,
  archive: ZipFile,
  signal: AbortSignal,
): Promise<void> {
  /** Resolves when the client has taken the entry, so that memory holds one entry at a time. */
  async function addEntry(path: string, content: Readable, compress: boolean): Promise<void> {
    archive.addReadStream(content, path, { compress });
    await finished(content, { signal });
  }

  await services.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      await sql`select enter_company(${member.companyId})`.execute(transaction);
      for (const tableName of await listCompanyTables(transaction)) {
        await addEntry(
          `records/${tableName}.jsonl`,
          Readable.from(readJsonLines(transaction, tableName), { signal }),
          true,
        );
      }
    });

  for (const path of await services.fileStore.listPaths(member.companyId)) {
    const bytes = await services.fileStore.read(path);
    if (bytes !== null) await addEntry(`files/${path}`, Readable.from(bytes), false);
  }
  archive.end();
}

export async function exportCompanyData(context: LongRunningContext): Promise<FileResponse> {
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const controller = new AbortController();
  output.on('close', () => controller.abort());
  writeArchive(context, archive, controller.signal).catch((error: Error) => output.destroy(error));
  return {
    bytes: output,
    contentType: 'application/zip',
    fileName: `pergola-${context.now.toISOString().slice(0, 10)}.zip`,
  };
}
