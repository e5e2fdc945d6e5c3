import { superviseTracking } from './superviseTracking'

superviseTracking()
