import { commonTexts } from '@pergola/locale';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from './button';
import { DialogWindow } from './dialog-window';
import { DirectionView } from './direction-view';
import { formTexts } from './form-texts';
import { useTexts } from './language';
import { Row } from './layout';
import { ErrorNotice } from './notice';
import { SubmitScope } from './submit-scope';
import { Text } from './text';
import { createStyles, RADIUS, SPACING, useLayout } from './theme';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in sight under the scrolling content, the main one last. */
  actions?: ReactNode;
  /** Closing asks first. */
  hasUnsavedChanges?: boolean;
  isWide?: boolean;
  /** Hides the dialog while it stays mounted. iOS then calls `onHidden`. */
  isHidden?: boolean;
  onHidden?: () => void;
  children: ReactNode;
}

/** A centred dialog, or a bottom sheet on a phone. It is open while it is mounted. */
export function Dialog({
  title,
  onClose,
  actions,
  hasUnsavedChanges,
  isWide,
  isHidden,
  onHidden,
  children,
}: DialogProps): ReactNode {
  const t = useTexts(commonTexts);
  const styles = useStyles();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <DialogWindow visible={!isHidden} onDismiss={onHidden} aria-label={title} onRequestClose={requestClose}>
      <DirectionView collapsable={false} style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            isPhone ? styles.bottom : styles.centre,
            { paddingTop: insets.top + SPACING.xl, marginHorizontal: Math.max(insets.left, insets.right) },
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={requestClose}
          />
          <View
            style={[
              styles.dialog,
              isPhone ? { paddingBottom: insets.bottom } : [styles.floating, isWide && styles.wide],
            ]}
          >
            <Row style={styles.header}>
              <Text variant="title" role="heading" aria-level={2} grow>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={requestClose} />
            </Row>
            <SubmitScope>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
              {actions ? (
                <Row gap="sm" justify="flex-end" padding="lg" wrap style={styles.actions}>
                  {actions}
                </Row>
              ) : null}
            </SubmitScope>
          </View>
        </KeyboardAvoidingView>
      </DirectionView>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </DialogWindow>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive,
  isBusy,
  error,
}: ConfirmDialogProps): ReactNode {
  const t = useTexts(commonTexts);
  const actions = (
    <>
      <Button label={t('cancel')} variant="plain" onPress={onClose} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Text>{message}</Text>
      <ErrorNotice error={error} />
    </Dialog>
  );
}

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  const t = useTexts(formTexts);
  return (
    <ConfirmDialog
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  centre: { flex: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.xl },
  dialog: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  floating: {
    maxWidth: 540,
    marginBottom: SPACING.xl,
    borderRadius: RADIUS.panel,
    boxShadow: `0 12px 40px ${colors.scrim}`,
  },
  wide: { maxWidth: 900 },
  header: { paddingStart: SPACING.lg, paddingEnd: SPACING.sm, paddingTop: SPACING.md },
  content: { padding: SPACING.lg, gap: SPACING.lg },
  actions: { borderTopWidth: 1, borderTopColor: colors.rule },
}));
