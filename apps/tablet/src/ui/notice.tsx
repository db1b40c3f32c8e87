import { getErrorMessage } from '@pergola/domain/problems';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { useLanguage } from './language';
import { Row, Stack } from './layout';
import { Text } from './text';
import { getToneColors, RADIUS, useColors } from './theme';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof ICONS;
  title?: string;
  message?: string;
  /** Buttons that resolve the notice. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="sm"
      padding="md"
      wrap
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row align="flex-start" style={styles.content}>
        <Icon source={ICONS[tone]} color={foreground} size={22} />
        <Stack gap="xs" grow>
          {title ? (
            <Text variant="strong" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? <Text>{message}</Text> : null}
        </Stack>
      </Row>
      {children ? (
        <Row gap="sm" justify="flex-end" wrap style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Row>
  );
}

/** Shows a failed request or save in the user's language. Renders nothing when there is no error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const language = useLanguage();
  return error ? <Notice tone="danger" message={getErrorMessage(error, language)} /> : null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control },
  // The actions wrap under the text when they would leave it less than this basis.
  // With flexShrink in place of maxWidth, Yoga would ignore the basis.
  content: { flexGrow: 1, flexBasis: 360, maxWidth: '100%' },
  actions: { marginStart: 'auto', maxWidth: '100%' },
});
