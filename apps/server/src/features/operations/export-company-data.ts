import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { createReadStream } from 'node:fs';

import { sql } from 'kysely';
import { ZipFile } from 'yazl';

import type { Transaction } from '../../db/database';
import type { FileResponse, LongRunningContext } from '../../http/handle';

/** Tables that hold request bookkeeping or credentials, not the company's records. */
const EXCLUDED_TABLES = ['idempotency_keys', 'invitations', 'issued_change_numbers', 'revoked_quote_links'];
/** A link's token can accept a quote, and a Google subscription's id is its purchase token. */
const EXCLUDED_COLUMNS = ['link_token', 'subscription_id'];

async function listCompanyTables(transaction: Transaction): Promise<string[]> {
  // The request role can read exactly the tables that are isolated by company.
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relrowsecurity and has_table_privilege(oid, 'select')
    order by relname`.execute(transaction);
  return rows.map(({ name }) => name).filter((name) => !EXCLUDED_TABLES.includes(name));
}

async function* readJsonLines(transaction: Transaction, tableName: string): AsyncGenerator<string> {
  await sql`
    declare export_rows cursor for
    select (to_jsonb(t) - ${EXCLUDED_COLUMNS}::text[])::text as line from ${sql.table(tableName)} t`.execute(
    transaction,
  );
  for (;;) {
    const { rows } = await sql<{ line: string }>`fetch 200 from export_rows`.execute(transaction);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await sql`close export_rows`.execute(transaction);
}

/** Buffers each table in `temporaryDirectory`, so that a slow download does not hold the database connection. */
function addRecords(
  { services, member }: LongRunningContext,
  {
    archive,
    temporaryDirectory,
    signal,
  }: { archive: ZipFile; temporaryDirectory: string; signal: AbortSignal },
): Promise<void> {
  return services.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      await sql`select enter_company(${member.companyId})`.execute(transaction);
      for (const tableName of await listCompanyTables(transaction)) {
        const path = join(temporaryDirectory, tableName);
        await writeFile(path, readJsonLines(transaction, tableName), { signal });
        archive.addReadStreamLazy(`records/${tableName}.jsonl`, (provideStream) => {
          const content = createReadStream(path, { signal });
          content.on('error', (error) => (archive.outputStream as Readable).destroy(error));
          provideStream(null, content);
        });
      }
    });
}

async function addFiles(
  { services, member }: LongRunningContext,
  archive: ZipFile,
  signal: AbortSignal,
): Promise<void> {
  for (const path of await services.fileStore.listPaths(member.companyId)) {
    const bytes = await services.fileStore.read(path);
    if (bytes === null) continue;
    const content = Readable.from(bytes);
    archive.addReadStream(content, `files/${path}`, { compress: false });
    // Waits for the client, so that memory holds one file at a time.
    await finished(content, { signal });
  }
}

async function writeArchive(
  context: LongRunningContext,
  archive: ZipFile,
  signal: AbortSignal,
): Promise<void> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'pergola-export-'));
  try {
    await addRecords(context, { archive, temporaryDirectory, signal });
    await addFiles(context, archive, signal);
    archive.end();
    await finished(archive.outputStream);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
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
