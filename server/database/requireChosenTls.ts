import { lookup } from 'node:dns/promises'
import { BlockList } from 'node:net'

const PRIVATE = new BlockList()
for (const range of [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7'
]) {
  const [address = '', bits] = range.split('/')
  PRIVATE.addSubnet(address, Number(bits), address.includes(':') ? 'ipv6' : 'ipv4')
}

/** With no `sslmode` the driver uses no TLS, which must not happen across the internet unless the operator says so. */
export async function requireChosenTls(databaseUrl: string): Promise<void> {
  const { hostname, searchParams } = new URL(databaseUrl)
  if (process.env.PGSSLMODE || [...searchParams.keys()].some(name => name.startsWith('ssl'))) return
  // The driver names a host that cannot be found.
  const found = await lookup(hostname.replaceAll(/[[\]]/g, ''), { all: true }).catch(() => [])
  if (found.every(({ address, family }) => PRIVATE.check(address, family === 6 ? 'ipv6' : 'ipv4'))) return

  throw new Error('its host has a public address. Add ?sslmode=verify-full, or ?sslmode=disable to go without TLS.')
}
