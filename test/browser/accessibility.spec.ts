import type { Page } from '@playwright/test';

import {
  listAccessibilityViolations,
  listBrokenWords,
  listClippedElements,
  setBrowserFontSize,
} from '../support/accessibility';
import { expect, PHONE_VIEWPORT, submitSignIn, test } from '../support/browser-test';
import { arrangeScreens, navigateInPlace, SCREENS } from '../support/screens';
import { createTestCompany } from '../support/test-company';

/** For each screen, a text in either language that it shows only once its data has loaded. */
const EXPECTED_TEXTS = {
  Ar: /Set the scale|כיול קנה המידה/,
  Batch: /New bars|מוטות חדשים/,
  Boq: /BM-120/,
  CompanyProfile: /Dealer number|מספר עוסק/,
  CutList: /Waste|פחת/,
  Gallery: /Site photo|צילום מהשטח/,
  NewProject: /Standard pergola|פרגולה סטנדרטית/,
  NewRole: /Role name|שם התפקיד/,
  PriceList: /Plain 120|חלק 120/,
  PriceListImport: /Choose a file|בחירת קובץ/,
  ProjectEditor: /Shape and size|צורה ומידות/,
  ProjectHistory: /Test owner/,
  Projects: /Poolside pergola/,
  Quote: /Garden pergola/,
  QuoteDefaults: /Add a stage|הוספת שלב/,
  QuoteDocument: /Dana Cohen/,
  QuoteEditor: /Final price with VAT|מחיר סופי כולל מע״מ/,
  Quotes: /Poolside pergola/,
  QuoteSigning: /Accept and sign|אישור וחתימה/,
  Rack: /3000/,
  Release: /Release to production|שחרור לייצור/,
  Role: /Duplicate|שכפול/,
  SeriesEditor: /Minimum price|מחיר מינימום/,
  Settings: /Your account|החשבון שלי/,
  Team: /Test bookkeeper/,
  Viewer: /Shade study|בדיקת צל/,
  WorkOrder: /bars cut|נחתכו/,
  Workshop: /Poolside pergola/,
};

const SETUPS = [
  { title: 'in Hebrew on a tablet', fontSize: 16, options: { locale: 'he-IL' } },
  { title: 'in English on a phone with 130% text', fontSize: 21, options: { viewport: PHONE_VIEWPORT } },
];

async function expectAccessibleScreen(page: Page, name: string, expectedText: RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first(), name).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading|בטעינה/ }), name).toHaveCount(0);
  expect.soft(await listAccessibilityViolations(page), `${name}: axe violations`).toEqual([]);
  expect.soft(await listClippedElements(page), `${name}: clipped elements`).toEqual([]);
  expect.soft(await listBrokenWords(page), `${name}: broken words`).toEqual([]);
}

test('every screen has an expected text', () => {
  expect(Object.keys(EXPECTED_TEXTS).sort()).toEqual(SCREENS.map(({ name }) => name).sort());
});

for (const { title, fontSize, options } of SETUPS) {
  test.describe(title, () => {
    test.use(options);
    test.beforeEach(({ page }) => setBrowserFontSize(page, fontSize));

    test('every screen passes axe and fits its width', async ({ page, company, signIn }) => {
      test.slow();
      const getAddress = await arrangeScreens(company);
      await signIn('owner');

      for (const screen of SCREENS) {
        await navigateInPlace(page, getAddress(screen));
        await expectAccessibleScreen(page, screen.name, EXPECTED_TEXTS[screen.name]);
      }
    });

    test('Sign-in and the gate pass axe and fit their width', async ({ page, server }) => {
      const company = await createTestCompany(server, { isEntitled: false });
      await page.goto('/');
      await expect(page.getByText(/^(Sign in|כניסה)$/)).toHaveCSS('font-size', `${fontSize}px`);
      await expectAccessibleScreen(page, 'Sign-in', /Sign in|כניסה/);

      await submitSignIn(page, company.getEmail('owner'));
      await expectAccessibleScreen(page, 'Gate', /Restore purchase|שחזור רכישה/);
    });
  });
}
