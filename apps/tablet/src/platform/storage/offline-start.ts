export function prepareOfflineStart(): void {
  // An installed app already holds its own code, and the system does not evict its storage.
}
