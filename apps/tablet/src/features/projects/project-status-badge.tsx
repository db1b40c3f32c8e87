import { projectStatusTexts, type ProjectStatus } from '@pergola/domain/projects';
import type { ReactNode } from 'react';

import { Badge, useTexts, type Tone } from '../../ui';

const TONE_BY_STATUS: Record<ProjectStatus, Tone> = {
  draft: 'neutral',
  quoted: 'info',
  approved: 'success',
  in_production: 'warning',
  done: 'neutral',
};

export function ProjectStatusBadge({ status }: { status: ProjectStatus }): ReactNode {
  const t = useTexts(projectStatusTexts);
  return <Badge label={t(status)} tone={TONE_BY_STATUS[status]} />;
}
