import type { StorageServices } from '../../services/storage';
import { openFileStore } from './file-store';
import { keyValueStorage } from './key-value-storage';
import { networkMonitor } from './network-monitor';
import { tabChannel } from './tab-channel';

export const storageServices: StorageServices = {
  storage: keyValueStorage,
  openFileStore,
  network: networkMonitor,
  tabChannel,
};
