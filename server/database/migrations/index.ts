// One line for each migration, under its file's name. Git keeps both sides' lines in a merge: see .gitattributes.
export { createRecords as '001_records' } from './001_records'
export { createAccounts as '002_accounts' } from './002_accounts'
export { addOutdatedDevices as '003_outdated_devices' } from './003_outdated_devices'
export { addRepairProgramme as '004_repair_programme' } from './004_repair_programme'
export { addResolvedHazards as '005_resolved_hazards' } from './005_resolved_hazards'
export { addDevices as '004_devices' } from './004_devices'
export { addTrials as '004_trials' } from './004_trials'
export { addReceipts as '006_receipts' } from './006_receipts'
