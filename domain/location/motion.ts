import { MINUTE, SECOND } from '../time'
import { MOVED_M } from './filter'
import { provenDistanceM } from './fixes'
import { distanceM, type Fix } from './geo'

/** How the user is getting along, read from precise fixes alone, since the speed that a phone reports is unreliable. */
export type Motion = {
  /** Where the user last clearly moved to. Jitter does not shift it. */
  anchor: Fix
  /** How far the current drive has gone without a stop. */
  drivenM: number
  /** When the user last went faster than anyone walks. */
  droveAt: number | null
  heardAt: number
  /** Whether the last fix lay away from the anchor before it. */
  isLeaving: boolean
  /** Whether the system reports each 25 m at once, as iOS does, and not on a slow beat, as Android does. */
  isPrompt: boolean
  /** Of the last step, from one anchor to the next. */
  speedMps: number
  /** Zero until the first step. */
  stepMs: number
}

const FASTEST_WALK_MPS = 3
/** A shorter run of fast steps may be a few bad fixes. */
const DRIVE_M = 150
/** When fixes come this close together, a move can wait for the next to bear it out. */
const STREAM_MS = 5 * SECOND
const PROMPT_MS = 25 * SECOND

export function startMotion(fix: Fix): Motion {
  return {
    anchor: fix,
    drivenM: 0,
    droveAt: null,
    heardAt: fix.at,
    isLeaving: false,
    isPrompt: false,
    speedMps: 0,
    stepMs: 0
  }
}

export function followMotion(motion: Motion, fix: Fix): Motion {
  const { anchor } = motion
  const silenceMs = fix.at - motion.heardAt
  const stepM = distanceM(anchor, fix)
  const isLeaving = stepM >= MOVED_M && provenDistanceM(anchor, fix) > 0
  // A long silence is a stop or a lost signal, and says nothing of the system's beat.
  const isPrompt = silenceMs > MINUTE ? motion.isPrompt : silenceMs < PROMPT_MS
  const heard = { ...motion, heardAt: fix.at, isLeaving, isPrompt }
  if (!isLeaving || (silenceMs < STREAM_MS && !motion.isLeaving)) return heard

  const stepMs = Math.max(SECOND, fix.at - anchor.at)
  const speedMps = (stepM / stepMs) * SECOND
  const isFast = speedMps > FASTEST_WALK_MPS

  return {
    ...heard,
    anchor: fix,
    drivenM: isFast ? motion.drivenM + stepM : 0,
    droveAt: isFast ? fix.at : motion.droveAt,
    speedMps,
    stepMs
  }
}

export function isDriving(motion: Motion): boolean {
  return motion.drivenM >= DRIVE_M
}
