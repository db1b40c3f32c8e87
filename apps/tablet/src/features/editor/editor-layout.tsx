import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

import { createStyles, useLayout } from '../../ui';

/** Below this height, as with a phone's keyboard open, a stacked picture gives its space to the controls. */
const MIN_STACKED_HEIGHT = 400;
const MIN_LINKS_IN_TOTAL_BAR_WIDTH = 768;
const FOCUSED_INPUT_MARGIN = 116;

interface EditorArrangement {
  isSideBySide: boolean;
  /** On an upright tablet. */
  hasTwoControlColumns: boolean;
  /** On a phone, either way up. */
  isCompact: boolean;
  hasLinksInTotalBar: boolean;
  /** On a sideways phone, whose controls need the whole height. */
  hasFooterUnderPicture: boolean;
}

export function useEditorArrangement(): EditorArrangement {
  const { width, isWide, isPhone, isSidewaysPhone } = useLayout();
  const isSideBySide = isWide || isSidewaysPhone;
  return {
    isSideBySide,
    hasTwoControlColumns: !isSideBySide && !isPhone,
    isCompact: isPhone || isSidewaysPhone,
    hasLinksInTotalBar: width >= MIN_LINKS_IN_TOTAL_BAR_WIDTH && !isSidewaysPhone,
    hasFooterUnderPicture: isSidewaysPhone,
  };
}

export interface EditorLayoutHandle {
  /** Focuses one of the controls, and scrolls it clear of the keyboard. */
  focusInput(input: TextInput): void;
}

interface EditorLayoutProps {
  ref?: Ref<EditorLayoutHandle>;
  picture: ReactNode;
  /** Dims a picture that no longer matches the fields. */
  isPictureOutdated: boolean;
  /** Stays in sight under the picture. */
  status: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Controls beside the picture, or under it. Both panes are keyed, so turning the device keeps their state. */
export function EditorLayout({
  ref,
  picture,
  isPictureOutdated,
  status,
  footer,
  children,
}: EditorLayoutProps): ReactNode {
  const styles = useStyles();
  const { isSideBySide, hasFooterUnderPicture } = useEditorArrangement();
  const [isTall, setIsTall] = useState(true);
  const isPictureVisible = isSideBySide || isTall;

  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({
      focusInput(input) {
        input.focus();
        if (content.current === null) return;
        input.measureLayout(content.current, (_x, y) =>
          scrollView.current?.scrollTo({ y: Math.max(0, y - FOCUSED_INPUT_MARGIN) }),
        );
      },
    }),
    [],
  );

  const picturePane = (
    <View key="picture" style={isSideBySide ? styles.fill : isPictureVisible && styles.topPane}>
      {isPictureVisible && (
        <View
          style={[styles.picture, isSideBySide && styles.shrinking, isPictureOutdated && styles.outdated]}
        >
          {picture}
        </View>
      )}
      {status}
      {hasFooterUnderPicture && footer}
    </View>
  );
  const controlsPane = (
    <View
      key="controls"
      style={[styles.controls, isSideBySide ? styles.sideControls : styles.bottomControls]}
    >
      <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" tabIndex={0}>
        <View ref={content} collapsable={false}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
  return (
    <>
      <View
        style={[styles.fill, isSideBySide && styles.row]}
        onLayout={({ nativeEvent }) => setIsTall(nativeEvent.layout.height >= MIN_STACKED_HEIGHT)}
      >
        {isSideBySide ? [controlsPane, picturePane] : [picturePane, controlsPane]}
      </View>
      {!hasFooterUnderPicture && footer}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  topPane: { minHeight: '44%' },
  picture: { flexGrow: 1, flexBasis: 100, overflow: 'hidden' },
  // With the keyboard open, the picture gives way to the total.
  shrinking: { flexShrink: 1 },
  outdated: { opacity: 0.4 },
  controls: { backgroundColor: colors.surface, borderColor: colors.rule },
  sideControls: { width: 400, minWidth: 310, maxWidth: '50%', borderEndWidth: 1 },
  bottomControls: { flex: 1, borderTopWidth: 1 },
}));
