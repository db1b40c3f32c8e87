import { getRoleName } from '@pergola/domain/accounts';
import { defineTexts, formatDecimal } from '@pergola/locale';
import { useNavigationState } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import Tags from 'lucide-react-native/icons/tags';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { ListRow, Panel, Row, Stack, Text, useLanguage, useTexts } from '../../ui';
import { CompanyLogo } from '../company/company-logo';
import { useSession } from '../session';

const texts = defineTexts({
  role: { en: 'Your role: {{role}}', he: 'התפקיד שלך: {{role}}' },
  defaultVat: { en: 'Default VAT: {{vatPct}}%', he: 'מע״מ ברירת מחדל: {{vatPct}}%' },
  CompanyProfile: { en: 'Company profile', he: 'פרטי החברה' },
  CompanyProfileSummary: {
    en: 'Logo, contact details, VAT and quote numbers',
    he: 'לוגו, פרטי קשר, מע״מ ומספור הצעות',
  },
  QuoteDefaults: { en: 'Quote defaults', he: 'ברירות מחדל להצעות' },
  QuoteDefaultsSummary: { en: 'Payment stages, terms and validity', he: 'שלבי תשלום, תנאים ותוקף' },
  PriceList: { en: 'Price list', he: 'מחירון' },
  PriceListSummary: { en: 'Items, series and rates', he: 'פריטים, סדרות ותעריפים' },
  Team: { en: 'Team', he: 'צוות' },
  TeamSummary: { en: 'Members, invitations and roles', he: 'חברי צוות, הזמנות ותפקידים' },
});

const LINKS = [
  { screenName: 'CompanyProfile', icon: Building },
  { screenName: 'QuoteDefaults', icon: FileText },
  { screenName: 'PriceList', icon: Tags },
  { screenName: 'Team', icon: UsersRound },
] as const;

export function CompanyPanel(): ReactNode {
  const t = useTexts(texts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { company, role } = useSession();
  // The navigator holds only the screens that the member's role allows.
  const screenNames = useNavigationState((state) => state.routeNames);

  return (
    <Panel isList>
      <Row gap="lg" padding="lg">
        <CompanyLogo />
        <Stack gap="none" grow>
          <Text variant="title" role="heading" aria-level={2}>
            {company.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('role', { role: getRoleName(role, language) })}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('defaultVat', { vatPct: formatDecimal(company.defaultVatPct) })}
          </Text>
        </Stack>
      </Row>
      {LINKS.filter(({ screenName }) => screenNames.includes(screenName)).map(({ screenName, icon }) => (
        <ListRow
          key={screenName}
          icon={icon}
          title={t(screenName)}
          subtitle={t(`${screenName}Summary`)}
          onPress={() => navigation.navigate(screenName)}
        />
      ))}
    </Panel>
  );
}
