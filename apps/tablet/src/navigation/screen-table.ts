import { boqScreens } from '../features/boq/screens';
import { catalogScreens } from '../features/catalog/screens';
import { companyScreens } from '../features/company/screens';
import { editorScreens } from '../features/editor/screens';
import { galleryScreens } from '../features/gallery/screens';
import { projectsScreens } from '../features/projects/screens';
import { quotesScreens } from '../features/quotes/screens';
import { sceneScreens } from '../features/scene/screens';
import { settingsScreens } from '../features/settings/screens';
import { teamScreens } from '../features/team/screens';
import { workshopScreens } from '../features/workshop/screens';
import type { ScreenDefinition } from './screen-definition';

export const SCREENS: ScreenDefinition[] = [
  ...boqScreens,
  ...catalogScreens,
  ...companyScreens,
  ...editorScreens,
  ...galleryScreens,
  ...projectsScreens,
  ...quotesScreens,
  ...sceneScreens,
  ...settingsScreens,
  ...teamScreens,
  ...workshopScreens,
];
