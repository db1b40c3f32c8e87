import type { Size } from '@pergola/documents/drawing';
import { updatePost } from '@pergola/engine';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { PlanView, type PlanEditing } from '../drawing/plan-view';
import { useEditedDesign } from './edited-design';

export interface DesignPlanProps extends Omit<PlanEditing, 'onPostMove'> {
  isEditable: boolean;
}

export function DesignPlan({
  isEditable,
  size,
  ...dimensionProps
}: DesignPlanProps & { size: Size }): ReactNode {
  const { assemblyAtom, editDesign } = useEditedDesign();
  const assembly = useAtomValue(assemblyAtom);
  const editing: PlanEditing = {
    ...dimensionProps,
    onPostMove: (postIndex, position) =>
      editDesign((design) => updatePost(design, assembly, postIndex, position)),
  };
  return <PlanView assembly={assembly} size={size} editing={isEditable ? editing : undefined} />;
}
