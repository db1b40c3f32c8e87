import {
  DESIGN_LIMITS,
  updatePost,
  type Assembly,
  type Catalog,
  type Design,
  type DesignProblem,
  type DimensionField,
} from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import { useRef, useState, type ReactNode } from 'react';

import { Stepper, useLanguage, useTexts } from '../../ui';
import { changePostCount } from './design-controls/change-post-count';
import { CollapsibleSection } from './design-controls/control-section';
import { listEdgeOptions } from './design-controls/edge-options';
import { getFieldErrors } from './design-controls/field-errors';
import type { EditDesign } from './design-controls/memoize-section';
import { PostFields } from './design-controls/post-fields';
import { SizeSection, type DimensionInputs } from './design-controls/size-section';
import { StructureSection } from './design-controls/structure-section';
import { DesignPicture } from './design-picture';
import { EditorLayout, useEditorArrangement, type EditorLayoutHandle } from './editor-layout';
import { useBuiltAssembly } from './use-built-assembly';

interface MeasurementWorkspaceProps {
  design: Design;
  assembly: Assembly;
  catalog: Catalog;
  problems: DesignProblem[];
  onChange: (design: Design) => void;
  /** Stays in sight under the picture. */
  status: ReactNode;
  /** Shown under the sizes. */
  children: ReactNode;
}

/** One pergola's picture with only the controls that a site survey changes. */
export function MeasurementWorkspace({
  design,
  assembly,
  catalog,
  problems,
  onChange,
  status,
  children,
}: MeasurementWorkspaceProps): ReactNode {
  const tField = useTexts(designFieldTerms);
  const language = useLanguage();
  const { isCompact } = useEditorArrangement();
  const builtAssembly = useBuiltAssembly(design, assembly);
  const [focusedField, setFocusedField] = useState<DimensionField>();
  const layout = useRef<EditorLayoutHandle>(null);
  const dimensionInputs = useRef<DimensionInputs>(null);
  const errors = getFieldErrors(problems, language);
  const editDesign: EditDesign = (changes) =>
    onChange(typeof changes === 'function' ? changes(design) : { ...design, ...changes });

  function focusDimension(field: DimensionField): void {
    const input = dimensionInputs.current?.getInput(field);
    if (input) layout.current?.focusInput(input);
  }

  const picture = (
    <DesignPicture
      assembly={builtAssembly}
      isCompact={isCompact}
      selectedField={focusedField}
      onDimensionPress={focusDimension}
      onPostMove={(postIndex, position) => onChange(updatePost(design, builtAssembly, postIndex, position))}
    />
  );
  return (
    <EditorLayout
      ref={layout}
      picture={picture}
      isPictureOutdated={builtAssembly !== assembly}
      status={status}
    >
      <SizeSection
        ref={dimensionInputs}
        design={design}
        editDesign={editDesign}
        errors={errors}
        onFocusChange={setFocusedField}
      />
      {children}
      <CollapsibleSection title={tField('posts')} summary={String(builtAssembly.posts.length)}>
        <Stepper
          isInline
          label={tField('postCount')}
          value={design.postCount}
          error={errors.postCount}
          {...DESIGN_LIMITS.postCount}
          onChange={(postCount) => onChange(changePostCount(design, builtAssembly.beamLines, postCount))}
        />
        <PostFields
          design={design}
          editDesign={editDesign}
          assembly={builtAssembly}
          edgeOptions={listEdgeOptions(builtAssembly.edges, language)}
          showsErrors={errors.posts !== undefined}
        />
      </CollapsibleSection>
      <StructureSection design={design} editDesign={editDesign} catalog={catalog} />
    </EditorLayout>
  );
}
