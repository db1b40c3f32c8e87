import type { Database } from '@pergola/server/db/database';
import { hashPassword } from '@pergola/server/features/auth/passwords';

import { insertCompany, insertUser } from './insert-company';

export const DEMO_PASSWORD = 'pergola-demo-2027';

export async function hasDemoAccounts(database: Database): Promise<boolean> {
  const existingUser = await database
    .selectFrom('users')
    .select('id')
    .where('email', 'like', '%@demo.test')
    .executeTakeFirst();
  return existingUser !== undefined;
}

export async function seedAccounts(database: Database): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await database.transaction().execute(async (transaction) => {
    await insertCompany(transaction, {
      profile: {
        name: 'צל ואור פרגולות בע״מ',
        dealerNumber: '510000000',
        address: 'המלאכה 12, נתניה',
        phone: '09-0000000',
        nextQuoteNo: 1001,
      },
      members: [
        { role: 'owner', email: 'owner@demo.test', name: 'דנה לוי' },
        { role: 'sales', email: 'sales@demo.test', name: 'יואב מזרחי' },
        { role: 'production', email: 'production@demo.test', name: 'אמיר חדד' },
        { role: 'bookkeeper', email: 'bookkeeper@demo.test', name: 'רונית שפירא' },
      ],
      passwordHash,
      isEntitled: true,
    });
    await insertCompany(transaction, {
      profile: { name: 'New Workshop' },
      members: [{ role: 'owner', email: 'new@demo.test', name: 'Noa Barak' }],
      passwordHash,
      isEntitled: false,
    });
    await insertUser(transaction, { email: 'nobody@demo.test', name: 'Nobody', passwordHash });
  });
}
