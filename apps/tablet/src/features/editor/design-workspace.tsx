import type { DimensionField } from '@pergola/engine';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

import { useAtomSlice } from '../../ui';
import type { DimensionFocus, DimensionInputs } from './design-controls/size-section';
import { DesignPicture } from './design-picture';
import { useEditedDesign } from './edited-design';
import { EditorLayout, type EditorLayoutHandle } from './editor-layout';

interface DesignWorkspaceProps {
  /** Lets the user tap the plan's dimensions and drag its posts. */
  isEditable: boolean;
  hasProblems: boolean;
  /** Stays in sight under the picture. */
  status: ReactNode;
  footer?: ReactNode;
  /** Renders the controls. Their `SizeSection` takes `dimensionFocus`. */
  children: (dimensionFocus: DimensionFocus) => ReactNode;
}

/** The edited design's picture beside its controls. A dimension on the plan and its field share the focus. */
export function DesignWorkspace({
  isEditable,
  hasProblems,
  status,
  footer,
  children,
}: DesignWorkspaceProps): ReactNode {
  const isPictureOutdated = useAtomSlice(
    useEditedDesign().isAssemblyOutdatedAtom,
    useCallback((isOutdated: boolean) => isOutdated && hasProblems, [hasProblems]),
  );
  const [focusedField, setFocusedField] = useState<DimensionField>();
  const [inputs] = useState<DimensionInputs>(() => new Map());
  const dimensionFocus = useMemo(() => ({ inputs, onChange: setFocusedField }), [inputs]);
  const layout = useRef<EditorLayoutHandle>(null);

  function focusDimension(field: DimensionField): void {
    const input = inputs.get(field);
    if (input) layout.current?.focusInput(input);
  }

  return (
    <EditorLayout
      ref={layout}
      picture={
        <DesignPicture
          isEditable={isEditable}
          selectedField={focusedField}
          onDimensionPress={focusDimension}
        />
      }
      isPictureOutdated={isPictureOutdated}
      status={status}
      footer={footer}
    >
      {children(dimensionFocus)}
    </EditorLayout>
  );
}
