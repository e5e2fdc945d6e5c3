export { TruckScreen as default } from '@features/Tracking/TruckScreen'
