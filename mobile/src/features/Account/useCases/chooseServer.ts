import { send } from '@api/http'
import { setServerUrl } from '@modules/session/session'
import { serverInfoSchema } from '@pli/domain/api/accounts'
import { SECOND } from '@pli/domain/time'
import * as z from 'zod'

export const serverAddressSchema = z
  .string()
  .trim()
  .overwrite(typed => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ error: 'Enter an address such as inspection.example.com.', protocol: /^https?$/ }))
  .transform(address => new URL(address).origin)

/** Keeps the address only if one of our servers answers there. */
export async function chooseServer(serverUrl: string): Promise<void> {
  const reply = await send({ serverUrl, token: null }, '/auth/info', { timeoutMs: 10 * SECOND }).catch(() => null)
  if (!serverInfoSchema.safeParse(reply).success) {
    throw new Error(`No Power Line Inspection server answers at ${serverUrl}. Check the address and your connection.`)
  }
  await setServerUrl(serverUrl)
}
