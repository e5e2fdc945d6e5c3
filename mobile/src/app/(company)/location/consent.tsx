export { Consent as default } from '@features/Tracking/Consent'
