import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { Icon, Row, Text, useTexts } from '../../ui';
import { useProject } from './sync-context';
import { syncTexts } from './sync-texts';

const APPEARANCE_BY_STATE = {
  saving: { icon: Ellipsis, color: 'textMuted' },
  saved: { icon: Check, color: 'textMuted' },
  'disk-full': { icon: CircleAlert, color: 'danger' },
  notSynced: { icon: CircleAlert, color: 'danger' },
} as const;

/** Says "Saved" only once the project's edits are on the device's disk. */
export function SaveStatus({ projectId }: { projectId: string }): ReactNode {
  const t = useTexts(syncTexts);
  const { saveState, failure } = useProject(projectId);
  const state = saveState === 'saved' && failure !== null ? 'notSynced' : saveState;
  const { icon, color } = APPEARANCE_BY_STATE[state];
  return (
    <Row gap="xs">
      <Icon source={icon} color={color} size={16} />
      <Text variant="caption" color={color}>
        {t(state)}
      </Text>
    </Row>
  );
}
