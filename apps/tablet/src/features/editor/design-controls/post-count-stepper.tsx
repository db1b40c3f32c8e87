import { DESIGN_LIMITS } from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import { useStore } from 'jotai';
import type { ReactNode } from 'react';

import { Stepper, useTexts } from '../../../ui';
import { useDesignFields, useEditedDesign } from '../edited-design';
import { changePostCount } from './change-post-count';

const FIELDS = ['postCount'] as const;

export function PostCountStepper({ error }: { error: string | undefined }): ReactNode {
  const tField = useTexts(designFieldTerms);
  const store = useStore();
  const { postCount } = useDesignFields(FIELDS);
  const { assemblyAtom, editDesign } = useEditedDesign();
  return (
    <Stepper
      isInline
      label={tField('postCount')}
      value={postCount}
      error={error}
      {...DESIGN_LIMITS.postCount}
      onChange={(count) =>
        editDesign((design) => changePostCount(design, store.get(assemblyAtom).beamLines, count))
      }
    />
  );
}
