// Everything after Sign-in and Projects, reached through the one import() in lazy-gate.tsx. Do not split it
// further: Expo moves a module that two lazy chunks share into a script that loads before the first screen.
import type { ComponentType } from 'react';

import { BoqScreen } from '../features/boq/boq-screen';
import { ImportScreen } from '../features/catalog/import/import-screen';
import { PriceListScreen } from '../features/catalog/price-list/price-list-screen';
import { SeriesEditorScreen } from '../features/catalog/series/series-editor-screen';
import { CompanyProfileScreen } from '../features/company/company-profile-screen';
import { CutListScreen } from '../features/cut-list/cut-list-screen';
import { NewProjectScreen } from '../features/editor/new-project-screen';
import { ProjectEditorScreen } from '../features/editor/project-editor-screen';
import { GalleryScreen } from '../features/gallery/gallery-screen';
import { QuoteDocumentScreen } from '../features/quotes/details/quote-document-screen';
import { QuoteScreen } from '../features/quotes/details/quote-screen';
import { QuoteEditorScreen } from '../features/quotes/editor/quote-editor-screen';
import { ProjectHistoryScreen } from '../features/quotes/history/project-history-screen';
import { QuotesScreen } from '../features/quotes/list/quotes-screen';
import { SigningScreen } from '../features/quotes/signing/signing-screen';
import { QuoteDefaultsScreen } from '../features/quotes/terms/quote-defaults-screen';
import { ArScreen } from '../features/scene/ar/ar-screen';
import { ViewerScreen } from '../features/scene/viewer/viewer-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { NewRoleScreen, RoleScreen } from '../features/team/role-screens';
import { TeamScreen } from '../features/team/team-screen';
import { BatchScreen } from '../features/workshop/batch/batch-screen';
import { BoardScreen } from '../features/workshop/board/board-screen';
import { RackScreen } from '../features/workshop/rack/rack-screen';
import { ReleaseScreen } from '../features/workshop/release/release-screen';
import { WorkOrderScreen } from '../features/workshop/work-order/work-order-screen';
import type { ScreenProps } from './screen-definition';
import type { ScreenName } from './screen-params';

export { LockedApp } from '../features/billing/locked-app';
export { UnsentChangesDialog } from '../features/sync/unsent-changes-dialog';

export const LAZY_SCREENS: { [Name in Exclude<ScreenName, 'Projects'>]: ComponentType<ScreenProps<Name>> } = {
  Ar: ArScreen,
  Batch: BatchScreen,
  Boq: BoqScreen,
  CompanyProfile: CompanyProfileScreen,
  CutList: CutListScreen,
  Gallery: GalleryScreen,
  NewProject: NewProjectScreen,
  NewRole: NewRoleScreen,
  PriceList: PriceListScreen,
  PriceListImport: ImportScreen,
  ProjectEditor: ProjectEditorScreen,
  ProjectHistory: ProjectHistoryScreen,
  Quote: QuoteScreen,
  QuoteDefaults: QuoteDefaultsScreen,
  QuoteDocument: QuoteDocumentScreen,
  QuoteEditor: QuoteEditorScreen,
  Quotes: QuotesScreen,
  QuoteSigning: SigningScreen,
  Rack: RackScreen,
  Release: ReleaseScreen,
  Role: RoleScreen,
  SeriesEditor: SeriesEditorScreen,
  Settings: SettingsScreen,
  Team: TeamScreen,
  Viewer: ViewerScreen,
  WorkOrder: WorkOrderScreen,
  Workshop: BoardScreen,
};
