export { LocationScreen as default } from '@features/Tracking/LocationScreen'
