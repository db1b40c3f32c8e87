import type { Assembly } from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { useAtomSlice, useLanguage, useTexts } from '../../../ui';
import { useEditedDesign } from '../edited-design';
import { CollapsibleSection } from './control-section';
import type { DesignControlsProps } from './design-controls';
import { getFieldErrors } from './field-errors';
import { PostCountStepper } from './post-count-stepper';
import { PostFields } from './post-fields';
import { SizeSection } from './size-section';
import { StructureSection } from './structure-section';

interface MeasurementControlsProps extends DesignControlsProps {
  /** Shown under the sizes. */
  children: ReactNode;
}

function countPosts({ posts }: Assembly): number {
  return posts.length;
}

/** The controls of the edited design that a site survey changes. */
export function MeasurementControls({
  catalog,
  problems,
  dimensionFocus,
  children,
}: MeasurementControlsProps): ReactNode {
  const tField = useTexts(designFieldTerms);
  const errors = getFieldErrors(problems, useLanguage());
  const postCount = useAtomSlice(useEditedDesign().assemblyAtom, countPosts);
  return (
    <>
      <SizeSection errors={errors} focus={dimensionFocus} />
      {children}
      <CollapsibleSection title={tField('posts')} summary={String(postCount)}>
        <PostCountStepper error={errors.postCount} />
        <PostFields showsErrors={errors.posts !== undefined} />
      </CollapsibleSection>
      <StructureSection catalog={catalog} />
    </>
  );
}
