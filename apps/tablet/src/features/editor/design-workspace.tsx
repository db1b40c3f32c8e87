import { describeDesign } from '@pergola/domain/descriptions';
import {
  applyFix,
  updatePost,
  type Advice,
  type Assembly,
  type Catalog,
  type Design,
  type DesignProblem,
  type DimensionField,
  type PostPosition,
} from '@pergola/engine';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useLanguage, useTexts, ValueRow } from '../../ui';
import { usePermission } from '../session';
import { AdviceBar } from './advice-bar';
import { ControlSection } from './design-controls/control-section';
import { DesignControls } from './design-controls/design-controls';
import type { DimensionInputs } from './design-controls/size-section';
import { DesignPicture } from './design-picture';
import { EditorLayout, useEditorArrangement, type EditorLayoutHandle } from './editor-layout';
import { editorTexts } from './texts';
import { useBuiltAssembly } from './use-built-assembly';

interface DesignWorkspaceProps {
  design: Design;
  assembly: Assembly;
  catalog: Catalog;
  problems: DesignProblem[];
  advice: Advice[];
  onChange: (design: Design, typedField?: string) => void;
  /** Replaces the advice under the picture. */
  problemBar: ReactNode;
  footer: ReactNode;
  /** Shown above the design's controls. */
  children: ReactNode;
}

/** One pergola's picture and controls. Without `design.edit`, its specification replaces the controls. */
export function DesignWorkspace({
  design,
  assembly,
  catalog,
  problems,
  advice,
  onChange,
  problemBar,
  footer,
  children,
}: DesignWorkspaceProps): ReactNode {
  const t = useTexts(editorTexts);
  const language = useLanguage();
  const canEdit = usePermission('design.edit');
  const { hasTwoControlColumns, isCompact } = useEditorArrangement();
  const builtAssembly = useBuiltAssembly(design, assembly);
  const [focusedField, setFocusedField] = useState<DimensionField>();
  const layout = useRef<EditorLayoutHandle>(null);
  const dimensionInputs = useRef<DimensionInputs>(null);

  const focusDimension = useCallback((field: DimensionField) => {
    const input = dimensionInputs.current?.getInput(field);
    if (input) layout.current?.focusInput(input);
  }, []);
  const movePost = useLatestCallback((postIndex: number, position: Omit<PostPosition, 'heightMm'>) =>
    onChange(updatePost(design, builtAssembly, postIndex, position)),
  );

  return (
    <EditorLayout
      ref={layout}
      footer={footer}
      isPictureOutdated={builtAssembly !== assembly && problems.length > 0}
      picture={
        <DesignPicture
          assembly={builtAssembly}
          isCompact={isCompact}
          selectedField={focusedField}
          onDimensionPress={canEdit ? focusDimension : undefined}
          onPostMove={canEdit ? movePost : undefined}
        />
      }
      status={
        problemBar || (
          <AdviceBar
            assembly={builtAssembly}
            advice={advice}
            onFix={(fix) => onChange(applyFix(design, fix))}
          />
        )
      }
    >
      {children}
      {canEdit ? (
        <DesignControls
          key={design.id}
          ref={dimensionInputs}
          design={design}
          onChange={onChange}
          catalog={catalog}
          assembly={builtAssembly}
          problems={problems}
          hasTwoColumns={hasTwoControlColumns}
          onDimensionFocusChange={setFocusedField}
        />
      ) : (
        <ControlSection title={t('specification')}>
          {describeDesign(design, catalog, language).map(({ label, value }) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </ControlSection>
      )}
    </EditorLayout>
  );
}
