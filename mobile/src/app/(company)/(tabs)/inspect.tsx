export { InspectScreen as default } from '@features/Inspections/InspectScreen'
