import type { Permission } from '@pergola/domain/permissions';
import { createContext } from 'react';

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
}

interface ScreenOptions<Name extends ScreenName> extends ScreenDefinition {
  name: Name;
  getParent?: (params: ScreenParams[Name]) => ScreenTarget;
}

/** Checks a screen's parent against its parameters. Its component is listed in lazy-components.ts. */
export function defineScreen<Name extends ScreenName>(options: ScreenOptions<Name>): ScreenDefinition {
  return options;
}

export const ScreenDefinitionContext = createContext<ScreenDefinition | null>(null);
