import type { Permission } from '@pergola/domain/permissions';
import { createContext, lazy, type ComponentType } from 'react';

import type { ScreenName, ScreenParams, ScreenTarget } from './screen-params';

/** A section of the rail, named after its first screen. */
export type SectionName = 'Projects' | 'Quotes' | 'Workshop' | 'PriceList' | 'Settings';

/** A screen component receives its parameters as props. */
export type ScreenProps<Name extends ScreenName> = ScreenParams[Name] extends undefined
  ? object
  : NonNullable<ScreenParams[Name]>;

export interface ScreenDefinition {
  name: ScreenName;
  /** The address under /app/, such as `projects/:projectId/boq`. */
  path: string;
  section: SectionName;
  /** Without it, the screen does not exist for the member. */
  permission?: Permission;
  /** Where Back leads when the screen was opened by its address. The default is the section's first screen. */
  getParent?: (params: never) => ScreenTarget;
  component: ComponentType<object>;
}

interface ScreenOptions<Name extends ScreenName> extends Omit<ScreenDefinition, 'component'> {
  name: Name;
  getParent?: (params: ScreenParams[Name]) => ScreenTarget;
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>;
}

export function defineScreen<Name extends ScreenName>({
  load,
  ...options
}: ScreenOptions<Name>): ScreenDefinition {
  return { ...options, component: lazy(load) as unknown as ComponentType<object> };
}

export const ScreenDefinitionContext = createContext<ScreenDefinition | null>(null);
