import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, Icon, Text } from '../../ui';

const SIZE = 40;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** A person's initials, or an envelope for someone who has only been invited and so has no `name`. */
export function Avatar({ name }: { name: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      {name === null ? (
        <Icon source={Mail} color="textMuted" />
      ) : (
        <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSunken,
  },
}));
