import { Unreachable } from '@api/http'
import { PATIENCE, type Transport } from '@api/transport'

type Call = { giveUp(): void; overdueAt: number }

/** A transport whose calls can be given up. A reply that comes after that is dropped, not stored. */
export function guardTransport(transport: Transport, now: () => number) {
  const calls = new Set<Call>()
  let isStopped = false

  function guard<T>(send: () => Promise<T>, patience = PATIENCE): Promise<T> {
    return new Promise((resolve, reject) => {
      const call = { giveUp: () => reject(new Unreachable()), overdueAt: now() + patience }
      if (isStopped) return call.giveUp()
      calls.add(call)
      void send()
        .then(resolve, reject)
        .finally(() => calls.delete(call))
    })
  }

  const guarded: Transport = {
    fetchPage: request => guard(() => transport.fetchPage(request)),
    isReachable: () => guard(() => transport.isReachable()).catch(() => false),
    reportFailure: (kind, id, cause) => guard(() => transport.reportFailure(kind, id, cause)),
    sync: request => guard(() => transport.sync(request)),
    // Android itself ends an upload that has stalled.
    upload: (kind, id, onProgress) => guard(() => transport.upload(kind, id, onProgress), Infinity)
  }

  return {
    ...guarded,
    /** In an Android's pocket no timer ends a request that hangs, and it would hold up every later sync. */
    dropOverdue(): void {
      for (const call of calls) if (call.overdueAt < now()) call.giveUp()
    },
    isStopped: (): boolean => isStopped,
    stop(): void {
      isStopped = true
      for (const call of calls) call.giveUp()
    }
  }
}
