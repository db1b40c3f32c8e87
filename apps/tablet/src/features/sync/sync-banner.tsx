import { getErrorMessage, hasProblemCode } from '@pergola/domain/problems';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { LazyGate } from '../../navigation/lazy-gate';
import { getChangeError } from '../../sync/get-change-error';
import type { UnsentChange } from '../../sync/sync-view';
import {
  getToneColors,
  Icon,
  PRESSED_OPACITY,
  Row,
  SPACING,
  Text,
  TOUCH_TARGET,
  useColors,
  useLanguage,
  useTexts,
  type Tone,
} from '../../ui';
import { useSyncStatus, useUnsentChanges } from './sync-context';
import { syncTexts } from './sync-texts';

interface BannerProps {
  tone: Tone;
  title: string;
  message: string;
  onPress?: () => void;
}

function Banner({ tone, title, message, onPress }: BannerProps): ReactNode {
  const t = useTexts(syncTexts);
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  const content = (
    <Row
      gap="sm"
      testID="sync-banner"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon source={tone === 'danger' ? CircleAlert : CloudOff} color={foreground} />
      <Text variant="caption" grow>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {` · ${message}`}
      </Text>
      {onPress && (
        <Text variant="label" color={foreground} style={styles.link}>
          {t('details')}
        </Text>
      )}
    </Row>
  );
  if (onPress === undefined) return content;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => pressed && styles.pressed}>
      {content}
    </Pressable>
  );
}

/** Null while changes are reaching the server, so that the screen does not shift on each keystroke. */
function useBannerProps(changes: UnsentChange[]): BannerProps | null {
  const t = useTexts(syncTexts);
  const language = useLanguage();
  const { isOnline, sendError } = useSyncStatus();
  const [isDelayed, setIsDelayed] = useState(false);
  // Changes that were delayed stay on the banner after a reconnection, until the last one is sent.
  const hasDelayedChanges = changes.length > 0 && (isDelayed || !isOnline || sendError !== null);
  if (hasDelayedChanges !== isDelayed) setIsDelayed(hasDelayedChanges);

  const errors = changes.flatMap((change) => getChangeError(change) ?? []);
  if (errors.length > 0) {
    return {
      tone: 'danger',
      title: t('failed', { count: errors.length }),
      message: getErrorMessage(errors[0], language),
    };
  }
  if (hasDelayedChanges) {
    const isRejected = sendError !== null && !hasProblemCode(sendError, 'offline');
    const message = isRejected ? getErrorMessage(sendError, language) : t(isOnline ? 'sending' : 'offline');
    return { tone: 'warning', title: t('pending', { count: changes.length }), message };
  }
  return isOnline ? null : { tone: 'neutral', title: t('offline'), message: t('keepWorking') };
}

function listConflictKeys(changes: UnsentChange[]): string[] {
  return changes.flatMap(({ id, failure }) =>
    failure?.kind === 'conflict' ? `${id}/${failure.project.version}` : [],
  );
}

/** Shows the connection and the number of unsent changes. Their list opens on a tap, and on each new conflict. */
export function SyncBanner(): ReactNode {
  const changes = useUnsentChanges();
  const bannerProps = useBannerProps(changes);
  // 0 while closed. Each opening remounts the dialog, because iOS ignores one that opens over another dialog.
  const [dialogKey, setDialogKey] = useState(0);
  const [shownConflictKeys, setShownConflictKeys] = useState<string[]>([]);

  const conflictKeys = listConflictKeys(changes);
  if (conflictKeys.some((key) => !shownConflictKeys.includes(key))) {
    setShownConflictKeys(conflictKeys);
    setDialogKey(dialogKey + 1);
  }
  if (dialogKey > 0 && changes.length === 0) setDialogKey(0);

  return (
    <>
      {bannerProps && (
        <Banner
          {...bannerProps}
          onPress={changes.length > 0 ? () => setDialogKey(dialogKey + 1) : undefined}
        />
      )}
      {dialogKey > 0 && (
        <LazyGate key={dialogKey}>
          {({ UnsentChangesDialog }) => (
            <UnsentChangesDialog changes={changes} onClose={() => setDialogKey(0)} />
          )}
        </LazyGate>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  link: { flexShrink: 0, textDecorationLine: 'underline' },
  pressed: { opacity: PRESSED_OPACITY },
});
