import { describeDesign } from '@pergola/domain/descriptions';
import type { Catalog } from '@pergola/engine';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useLanguage, useTexts, ValueRow } from '../../ui';
import { ControlSection } from './design-controls/control-section';
import { useEditedDesign } from './edited-design';
import { editorTexts } from './texts';

/** Replaces the controls for a member without `design.edit`. */
export function DesignSpecification({ catalog }: { catalog: Catalog }): ReactNode {
  const t = useTexts(editorTexts);
  const language = useLanguage();
  const design = useAtomValue(useEditedDesign().designAtom);
  return (
    <ControlSection title={t('specification')}>
      {describeDesign(design, catalog, language).map(({ label, value }) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
    </ControlSection>
  );
}
