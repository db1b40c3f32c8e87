import type { TabChannel } from '../../services/storage';

/** A device runs one instance of the app, so there is nobody to notify. */
export const tabChannel: TabChannel = {
  publish: () => undefined,
  subscribe: () => () => undefined,
};
