import { MOUNTS, setMount, toggleWallEdge } from '@pergola/engine';
import { designFieldTerms, mountTerms } from '@pergola/locale';
import { memo, type ReactNode } from 'react';

import { TileGroup, useTexts } from '../../../ui';
import { useDesignFields, useEditedDesign } from '../edited-design';
import { ControlSection } from './control-section';
import { useEdgeOptions } from './edge-options';
import { EdgePicker } from './edge-picker';
import { LinePicture } from './line-picture';
import { MOUNT_PICTURES } from './pictures';
import { PostCountStepper } from './post-count-stepper';
import { controlTexts } from './texts';

const FIELDS = ['mount', 'wallEdges'] as const;

interface SupportSectionProps {
  wallError: string | undefined;
  postCountError: string | undefined;
}

export const SupportSection = memo(function SupportSection({
  wallError,
  postCountError,
}: SupportSectionProps): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const tMount = useTexts(mountTerms);
  const design = useDesignFields(FIELDS);
  const { editDesign } = useEditedDesign();
  const edgeOptions = useEdgeOptions();
  return (
    <ControlSection title={t('support')}>
      <TileGroup
        label={tField('mount')}
        isLabelHidden
        value={design.mount}
        options={MOUNTS.map((value) => ({
          value,
          label: tMount(value),
          picture: <LinePicture {...MOUNT_PICTURES[value]} />,
        }))}
        onChange={(mount) => editDesign((current) => setMount(current, mount))}
      />
      {design.mount === 'wall' && (
        <EdgePicker
          label={t('walls')}
          error={wallError}
          options={edgeOptions}
          selectedIndexes={design.wallEdges}
          onToggle={(edgeIndex) => editDesign((current) => toggleWallEdge(current, edgeIndex))}
        />
      )}
      <PostCountStepper error={postCountError} />
    </ControlSection>
  );
});
