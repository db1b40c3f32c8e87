import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/**
 * The screens that other features open, with their parameters. Parameters are strings, because they are
 * part of the address. A feature adds its private screens by augmenting this interface in its `screens.ts`.
 */
export interface ScreenParams {
  Projects: undefined;
  NewProject: undefined;
  ProjectEditor: { projectId: string };
  ProjectHistory: { projectId: string };
  Boq: { projectId: string };
  CutList: { projectId: string };
  Viewer: { projectId: string; designId?: string };
  Ar: { projectId: string; designId?: string };
  Gallery: { projectId: string };
  QuoteEditor: { projectId: string };
  Quotes: undefined;
  Quote: { quoteId: string };
  Workshop: undefined;
  PriceList: undefined;
  Settings: undefined;
  CompanyProfile: undefined;
  QuoteDefaults: undefined;
  Team: undefined;
}

export type ScreenName = keyof ScreenParams;
export type StackParams = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenTarget = { [Name in ScreenName]: { name: Name; params?: ScreenParams[Name] } }[ScreenName];

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
