import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { LazyGate } from '../../navigation/lazy-gate';
import type { UnsentChange } from '../../sync/sync-view';
import {
  getToneColors,
  Icon,
  PRESSED_OPACITY,
  Row,
  SPACING,
  Text,
  TOUCH_TARGET,
  useAtomSlice,
  useColors,
  useTexts,
} from '../../ui';
import { useSync } from './sync-context';
import { syncTexts } from './sync-texts';
import { useBannerContent, type BannerContent, type ChangeStatus } from './use-banner-content';

interface BannerProps extends BannerContent {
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

function selectStatuses(changes: UnsentChange[]): ChangeStatus[] {
  return changes.map((change) => ({
    id: change.id,
    failure: change.failure,
    saveState: change.kind === 'project' && change.saveState === 'disk-full' ? 'disk-full' : undefined,
  }));
}

function listConflictKeys(changes: ChangeStatus[]): string[] {
  return changes.flatMap(({ id, failure }) =>
    failure?.kind === 'conflict' ? `${id}/${failure.project.version}` : [],
  );
}

/** Shows the connection and the number of unsent changes. Their list opens on a tap, and on each new conflict. */
export function SyncBanner(): ReactNode {
  const changes = useAtomSlice(useSync().unsentChangesAtom, selectStatuses);
  const content = useBannerContent(changes);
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
      {content && (
        <Banner {...content} onPress={changes.length > 0 ? () => setDialogKey(dialogKey + 1) : undefined} />
      )}
      {dialogKey > 0 && (
        <LazyGate key={dialogKey}>
          {({ UnsentChangesDialog }) => <UnsentChangesDialog onClose={() => setDialogKey(0)} />}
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
