import { sql } from 'kysely';

import type { Database } from '../../db/database';

const REGIONAL_NAME_PATTERN = '^(UTC$|(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)';

function isKnownToIntl(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Dates are calculated in both SQL and JavaScript, whose lists differ: Intl's still has Asia/Calcutta. */
export async function listTimeZones(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names where name ~ ${REGIONAL_NAME_PATTERN} order by name`.execute(database);
  return rows.map(({ name }) => name).filter(isKnownToIntl);
}
