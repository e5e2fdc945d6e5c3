import { Refusal } from '@pli/domain/api/errors'

/** Runs one of the calls in server/testing/servePhoneRig.js, on the server that has these settings. */
export function callServer(env, name, input) {
  const { error, json } = outsideJest.require('./server/bridge')(JSON.stringify({ env, input, name, now: Date.now() }))
  if (error) throw error.reason ? new Refusal(error.reason.code, error.reason) : new Error(error.message)

  return JSON.parse(json)
}
