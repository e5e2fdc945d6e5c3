export { SyncStatusScreen as default } from '@features/Sync/SyncStatusScreen'
