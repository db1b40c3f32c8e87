import type { Design } from '@pergola/engine';
import { deepEqual } from 'fast-equals';
import { memo, type NamedExoticComponent, type ReactNode } from 'react';

/** `typedField` names the field being typed in, so that its keystrokes are undone together. */
export type EditDesign = (
  changes: Partial<Design> | ((design: Design) => Design),
  typedField?: string,
) => void;

/** A section can read only the design fields that it declares. */
export interface SectionProps<Fields extends readonly (keyof Design)[]> {
  design: Pick<Design, Fields[number]>;
  editDesign: EditDesign;
}

/** Renders `Section` again only when one of its design `fields`, or another prop, changes in value. */
export function memoizeSection<Fields extends readonly (keyof Design)[], Props extends SectionProps<Fields>>(
  fields: Fields,
  Section: (props: Props) => ReactNode,
): NamedExoticComponent<Props> {
  function selectInputs({ design, ...otherProps }: Props): unknown {
    return [fields.map((field: Fields[number]) => design[field]), otherProps];
  }
  return memo(Section, (previous, next) => deepEqual(selectInputs(previous), selectInputs(next)));
}
