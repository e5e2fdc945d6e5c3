import { superviseTracking } from './useCases/superviseTracking'

superviseTracking()
