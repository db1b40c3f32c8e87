import type { TabChannel } from '../../services/storage';

const broadcastChannel = new BroadcastChannel('pergola-storage');

export const tabChannel: TabChannel = {
  publish: (changedKeys) => broadcastChannel.postMessage(changedKeys),

  subscribe(listener) {
    function handleMessage(event: MessageEvent<string[]>): void {
      listener(event.data);
    }
    broadcastChannel.addEventListener('message', handleMessage);
    return () => broadcastChannel.removeEventListener('message', handleMessage);
  },
};
