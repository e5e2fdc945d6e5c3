// A browser syncs only while the page is open.

export function defineSyncTask(): void {}

export function scheduleBackgroundSync(): void {}
