import { DESIGN_LIMITS, MOUNTS, setMount, toggleWallEdge } from '@pergola/engine';
import { designFieldTerms, mountTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Stepper, TileGroup, useTexts } from '../../../ui';
import { ControlSection } from './control-section';
import type { EdgeOption } from './edge-options';
import { EdgePicker } from './edge-picker';
import { LinePicture } from './line-picture';
import { memoizeSection, type SectionProps } from './memoize-section';
import { MOUNT_PICTURES } from './pictures';
import { controlTexts } from './texts';

const FIELDS = ['mount', 'wallEdges', 'postCount'] as const;

interface SupportControlsProps extends SectionProps<typeof FIELDS> {
  edgeOptions: EdgeOption[];
  wallError: string | undefined;
  postCountError: string | undefined;
  onPostCountChange: (postCount: number) => void;
}

function SupportControls({
  design,
  edgeOptions,
  wallError,
  postCountError,
  editDesign,
  onPostCountChange,
}: SupportControlsProps): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const tMount = useTexts(mountTerms);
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
      <Stepper
        isInline
        label={tField('postCount')}
        value={design.postCount}
        error={postCountError}
        {...DESIGN_LIMITS.postCount}
        onChange={onPostCountChange}
      />
    </ControlSection>
  );
}

export const SupportSection = memoizeSection(FIELDS, SupportControls);
