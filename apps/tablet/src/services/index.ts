import type { ApiClient } from '@pergola/api';
import type { Language } from '@pergola/locale';
import { createContext, useContext, type ComponentType, type ReactNode, type RefCallback } from 'react';
import type { View } from 'react-native';

import type { DatePickerProps } from '../ui';
import type { BillingServices } from './billing';
import type { DocumentServices } from './documents';
import type { SceneServices } from './scene';
import type { StorageServices } from './storage';

export interface AppServices extends StorageServices, DocumentServices, SceneServices, BillingServices {
  /** Not tied to a user or company. Signed-in screens call `useApi()` instead. */
  api: ApiClient;
  createId(): string;
  deviceLanguage: Language;
  /** Stores the app itself for a start without a connection, where the platform does not. */
  prepareOfflineStart?(): void;
  /** The `ref` of a view on which the user draws, where the platform would read a stroke as a fling. */
  preventFling?: RefCallback<View>;
  DatePicker: ComponentType<DatePickerProps>;
  WindowOverlay: ComponentType<{ children: ReactNode }> | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
