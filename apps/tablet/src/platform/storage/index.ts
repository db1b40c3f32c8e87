import type { StorageServices } from '../../services/storage';
import { keyValueStorage } from './key-value-storage';

export const storageServices: StorageServices = { storage: keyValueStorage };
