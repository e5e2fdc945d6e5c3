import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest'

import { sampleTerritory } from '../../sample/territory'
import { startTestServer } from '../../testing/startTestServer'
import { at, road, roadsText, tileArchive, writeFile } from './roadFiles'

const ROADS_FILE = writeFile(
  'roads.geojson',
  // Editors on Windows add a byte order mark, and exports mix points in with the lines.
  `\uFEFF${roadsText([
    road({ highway: 'primary', name: 'Mill Road' }, [0, 0], [1000, 0], [2000, 0]),
    road({ highway: 'track', name: 'Tower Track' }, [1000, 0], [1000, 600]),
    { type: 'Feature', properties: null, geometry: { type: 'Point', coordinates: [11, 48] } }
  ])}`
)
const pair = ({ lat, lon }) => `${lat},${lon}`
const ROUTE = `/route?from=${pair(at(0, 0))}&to=${pair(at(1000, 700))}`
const REVERSE = '/reverse?lat=48.0001&lon=11.002'
const TILE = '/tiles/12/2173/1423'

describe('with a road file', () => {
  let server, tlc
  beforeAll(async () => {
    server = await startTestServer({ env: { LOG_LEVEL: 'info', ROADS_FILE } })
    tlc = await server.createCompany()
  })
  afterAll(() => server.close())

  it('gives routes and addresses', async () => {
    expect(await tlc.call('GET', ROUTE)).toMatchObject({ distanceM: 1600, isEstimate: false, lastStretchM: 100 })
    expect(await tlc.call('GET', REVERSE)).toEqual({ address: 'Mill Road' })
  })

  it('gives each of many requests at once its own answer', async () => {
    const lengths = Array.from({ length: 40 }, (_, index) => 50 * (index + 1))
    const routes = await Promise.all(lengths.map(east => tlc.call('GET', `/route?from=48,11&to=${pair(at(east, 0))}`)))

    expect(routes.map(route => route.distanceM)).toEqual(lengths)
  })

  it('cuts tiles from it, with only the main roads from afar', async () => {
    const textOf = async path => (await tlc.send('GET', path)).text()

    expect((await tlc.call('GET', '/tiles')).tileSet).toMatchObject({ attribution: 'Survey office', layers: ['roads'] })
    expect(await textOf(TILE)).toMatch(/Mill Road.*Tower Track/s)
    expect(await textOf('/tiles/8/135/88')).toContain('Mill Road')
    expect(await textOf('/tiles/8/135/88')).not.toContain('Tower Track')
    expect((await tlc.send('GET', '/tiles/12/0/0')).status).toBe(204)
  })

  it('lets a device, and no proxy, keep a tile of the current version', async () => {
    const { version } = (await tlc.call('GET', '/tiles')).tileSet
    const keeping = async v => (await tlc.send('GET', `${TILE}?v=${v}`)).headers.get('cache-control')

    expect(await keeping(version)).toBe('private, max-age=31536000, immutable')
    expect(await keeping('older')).toBe('no-store')
  })

  it('answers only current members', async () => {
    const [loner, removed] = [await server.signUp(), await server.join(tlc, 'contractor')]
    await tlc.call('DELETE', `/members/${removed.id}`)

    for (const path of [ROUTE, REVERSE, '/tiles', TILE]) {
      const statuses = await Promise.all(
        [server, loner, removed].map(async who => (await who.send('GET', path)).status)
      )
      expect(statuses).toEqual([401, 403, 403])
    }
  })

  it.each([
    '/route',
    '/route?from=48,11',
    '/route?from=48&to=48,11',
    '/route?from=,&to=48,11',
    '/route?from=48,1,11,2&to=48,11',
    '/route?from=91,11&to=48,11',
    '/reverse?lat=&lon=11',
    '/reverse?lat=48&lon=NaN',
    '/reverse?lat=48&lon=181',
    '/tiles/25/0/0',
    '/tiles/2/4/0',
    '/tiles/2/-1/0',
    '/tiles/a/b/c'
  ])('refuses %s', async path => {
    await expect(tlc.call('GET', path)).rejects.toMatchObject({ code: 'invalid' })
  })

  it('answers at the ends of the earth', async () => {
    expect(await tlc.call('GET', '/route?from=90,180&to=-90,-180')).toMatchObject({ isEstimate: true })
  })

  it('logs the routes by name, and no coordinates', async () => {
    await Promise.all([ROUTE, REVERSE, TILE, '/route?from=48.0001,11.002'].map(path => tlc.send('GET', path)))
    const log = server.printed.join('')

    expect(log).toContain('"/route"')
    expect(log).not.toMatch(/from=|lat=|48\.0001,|11\.002["&]|2173\//)
  })
})

describe('by its settings', () => {
  let server
  afterEach(() => server?.close().then(() => (server = undefined)))

  async function start(env) {
    server = await startTestServer({ env })

    return server.createCompany()
  }

  it('estimates, and has no address or tiles, when it was given no roads', async () => {
    const tlc = await start({})

    expect(await tlc.call('GET', ROUTE)).toMatchObject({ isEstimate: true, path: [at(0, 0), at(1000, 700)] })
    expect(await tlc.call('GET', REVERSE)).toEqual({ address: null })
    expect(await tlc.call('GET', '/tiles')).toEqual({ tileSet: null })
  })

  it('leads the sample company, and no other, to each of its poles on invented roads', async () => {
    const other = await start({})
    const { token } = await server.call('POST', '/sample/enter', { role: 'lineman' })
    const { lines, substations } = sampleTerritory()
    const paths = lines.flatMap(line => line.poles).map(pole => `/route?from=${pair(substations[4])}&to=${pair(pole)}`)
    const routes = await Promise.all(
      paths.map(path => server.call('GET', path, undefined, { authorization: `Bearer ${token}` }))
    )

    expect(routes.filter(route => route.isEstimate).length).toBeLessThan(3)
    expect(Math.max(...routes.map(route => route.lastStretchM))).toBeLessThan(1000)
    expect(await other.call('GET', paths[0])).toMatchObject({ isEstimate: true })
  })

  it('keeps the roads to the companies that are named', async () => {
    const [ours, theirs] = [await start({ ROADS_FILE }), await server.createCompany('Other Power')]
    await server.restart({ env: { ROADS_COMPANIES: ours.companyId } })

    expect(await ours.call('GET', REVERSE)).toEqual({ address: 'Mill Road' })
    expect(await theirs.call('GET', REVERSE)).toEqual({ address: null })
    expect(await theirs.call('GET', ROUTE)).toMatchObject({ isEstimate: true })
    expect((await theirs.send('GET', TILE)).status).toBe(204)
  })

  const DEPLOYED = { PUBLIC_URL: 'https://lines.example.com', SMTP_URL: 'smtp://127.0.0.1:1' }
  /** Leaves the companies as the upgrade from the first release does. */
  const markAsUpgraded = users =>
    server.services.database
      .insertInto('roadHeirs')
      .values(users.map(({ companyId }) => ({ companyId, isKept: 0 })))
      .execute()

  it('gives a deployed server’s roads to nobody who is not named, not even to the first company', async () => {
    const first = await start({ ROADS_FILE })
    await server.restart({ env: DEPLOYED })

    expect(await first.call('GET', REVERSE)).toEqual({ address: null })
    expect((await first.send('GET', TILE)).status).toBe(204)
    expect(server.printed.join()).toContain('Name yours in ROADS_COMPANIES')
  })

  it('leaves them with the company that had them before the upgrade, and with no other', async () => {
    const [ours, theirs] = [await start({ ROADS_FILE }), await server.createCompany('Other Power')]
    await markAsUpgraded([ours, theirs])
    await server.restart({ env: DEPLOYED })
    await server.restart({ env: { ...DEPLOYED, ROADS_FILE: '' } })
    await server.restart({ env: DEPLOYED })

    expect(await theirs.call('GET', REVERSE)).toEqual({ address: null })
    expect(await ours.call('GET', REVERSE)).toEqual({ address: 'Mill Road' })
  })

  it('does not give the oldest company roads that were added after the upgrade', async () => {
    const oldest = await start({})
    await markAsUpgraded([oldest])
    await server.restart({ env: DEPLOYED })
    await server.restart({ env: { ...DEPLOYED, ROADS_FILE } })

    expect(await oldest.call('GET', REVERSE)).toEqual({ address: null })
  })

  it('gives the fixed route and address as the stand-in, or is unavailable', async () => {
    const tlc = await start({ DIRECTIONS: 'stand-in', ROADS_FILE })
    expect(await tlc.call('GET', ROUTE)).toEqual(await tlc.call('GET', '/route?from=1,2&to=3,4'))
    expect(await tlc.call('GET', REVERSE)).toEqual({ address: '1 Stand-in Road' })

    await server.restart({ env: { DIRECTIONS: 'unavailable' } })
    for (const path of [ROUTE, REVERSE])
      await expect(tlc.call('GET', path)).rejects.toMatchObject({ code: 'unavailable' })
  })

  it('serves the tile file in place of the road file, with its attribution as text', async () => {
    const metadata = { attribution: '<a href="https://example.com">&copy; Survey &amp; Co</a>' }
    const TILES_FILE = writeFile('air.pmtiles', tileArchive({ bytes: Buffer.from('picture'), metadata, tileType: 2 }))
    const tlc = await start({ ROADS_FILE, TILES_FILE })
    const tile = await tlc.send('GET', '/tiles/1/1/0')

    expect((await tlc.call('GET', '/tiles')).tileSet).toMatchObject({
      attribution: '© Survey & Co',
      bounds: [10, 47, 12, 49],
      type: 'raster'
    })
    expect([tile.headers.get('content-type'), await tile.text()]).toEqual(['image/png', 'picture'])
    expect((await tlc.send('GET', TILE)).status).toBe(204)
    expect(await tlc.call('GET', REVERSE)).toEqual({ address: 'Mill Road' })
  })

  it.each([
    ['gzip', 2, 2],
    ['brotli tiles', 2, 3],
    ['brotli throughout', 3, 3]
  ])('serves a tile file with %s', async (_name, indexCompression, tileCompression) => {
    const archive = tileArchive({
      bytes: Buffer.from('shapes'),
      indexCompression,
      metadata: {},
      tileCompression,
      tileType: 1
    })
    const tlc = await start({ TILES_FILE: writeFile('packed.pmtiles', archive) })
    const tile = await tlc.send('GET', '/tiles/1/1/0')

    expect([tile.status, await tile.text()]).toEqual([200, 'shapes'])
  })

  const lineAt = coordinates => roadsText([{ type: 'Feature', geometry: { type: 'LineString', coordinates } }])

  it.each([
    ['ROADS_FILE', 'id,name', /JSON/],
    ['ROADS_FILE', '[]', /not a GeoJSON FeatureCollection/],
    ['ROADS_FILE', roadsText([]), /holds no lines/],
    [
      'ROADS_FILE',
      lineAt([
        [691_000, 5_334_000],
        [691_100, 5_334_000]
      ]),
      /feature 1 is not in degrees/
    ],
    ['ROADS_FILE', lineAt(null), /feature 1 is not in degrees/],
    ['TILES_FILE', 'SQLite format 3', /magic number/],
    [
      'TILES_FILE',
      tileArchive({ bytes: Buffer.from('x'), metadata: {}, tileCompression: 4, tileType: 1 }),
      /gzip or brotli/
    ],
    ['TILES_FILE', tileArchive({ bytes: Buffer.from('x'), metadata: {}, tileType: 0 }), /not MVT, PNG/]
  ])('does not start with a bad %s, and says why (%#)', async (name, content, cause) => {
    const { message } = await start({ [name]: writeFile('bad', content) }).catch(error => error)

    expect(message).toContain(`${name} cannot be used`)
    expect(message).toMatch(cause)
  })
})
