import { defineTexts } from '@pergola/locale';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { createStyles, DarkModeContext, Icon, RADIUS, SPACING, useTexts } from '../../ui';
import { useSession } from '../session';
import { useLogoDataUri } from './logo-query';

const texts = defineTexts({ logo: { en: 'Company logo', he: 'לוגו החברה' } });

function LogoTile({ isLarge }: { isLarge?: boolean }): ReactNode {
  const t = useTexts(texts);
  const styles = useStyles();
  const uri = useLogoDataUri(useSession().company.logoUrl);
  return (
    <View style={[styles.tile, isLarge && styles.largeTile]}>
      {uri === null ? (
        <Icon source={Building} color="textMuted" size={28} />
      ) : (
        <Image aria-label={t('logo')} source={{ uri }} resizeMode="contain" style={styles.image} />
      )}
    </View>
  );
}

/** Always on a light ground, as on a printed quote. */
export function CompanyLogo({ isLarge }: { isLarge?: boolean }): ReactNode {
  return (
    <DarkModeContext value={false}>
      <LogoTile isLarge={isLarge} />
    </DarkModeContext>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.panel,
  },
  largeTile: { width: 112, height: 112, padding: SPACING.sm },
  image: { width: '100%', height: '100%' },
}));
