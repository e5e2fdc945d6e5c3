import { gpx, kml } from '@tmcw/togeojson'
import { DOMParser, onErrorStopParsing, type Document, type Node } from '@xmldom/xmldom'

import { refuseFile, type Table } from '../table'
import { fromFeatures, parseOrRefuse } from './readFeatures'

const FOLDER_HEADER = 'KML folder'
/** GIS tools use these prefixes without declaring them, and Google Earth lets that pass. */
const PREFIXES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance'
}

/** The names of the folders and documents around each placemark, outermost first. */
function folderPaths(document: Document): string[][] {
  const known = new Map<Node, string[]>()

  function pathOf(folder: Node | null): string[] {
    if (!folder) return []
    if (!known.has(folder)) {
      const name = [...folder.childNodes].find(child => child.nodeName === 'name')?.textContent?.trim()
      known.set(folder, [...pathOf(folder.parentNode), ...(name ? [name] : [])])
    }

    return known.get(folder)!
  }

  return [...document.getElementsByTagName('Placemark')].map(placemark => pathOf(placemark.parentNode))
}

/** Leaves out what all share: Grid/North/Towers and Grid/South/Towers are North and South. */
function distinctNames(paths: readonly string[][]): Map<string[], string> {
  const isShared = (name: string) => paths.every(path => path.includes(name))
  const shared = new Set(paths[0]?.filter(isShared))

  return new Map(paths.map(path => [path, path.filter(name => !shared.has(name)).join(' / ')]))
}

function readKml(document: Document): Table {
  // The placemarks come first among the features, in the document's order.
  const { features } = kml(document)
  const paths = folderPaths(document)
  const withPoints = paths.filter((_, index) => JSON.stringify(features[index]!.geometry).includes('"Point"'))
  const names = distinctNames([...new Set(withPoints)])
  if (new Set([...names.values()].filter(Boolean)).size < 2) return fromFeatures(features)
  const filed = features.map(({ geometry, properties }, index) => ({
    geometry,
    properties: { ...properties, [FOLDER_HEADER]: names.get(paths[index]!) }
  }))

  return { ...fromFeatures(filed), folderHeader: FOLDER_HEADER }
}

function readGpx(document: Document): Table {
  const { features } = gpx(document)
  // The library passes over such a waypoint without a word.
  const lost =
    document.getElementsByTagName('wpt').length - features.filter(each => each.geometry.type === 'Point').length
  if (lost > 0) refuseFile(`The position of ${lost} of this file's waypoints cannot be read. Export it again.`)

  return fromFeatures(features)
}

export function readXml(text: string): Table {
  const parser = new DOMParser({ onError: onErrorStopParsing, xmlns: PREFIXES })
  const document = parseOrRefuse('KML or GPX', () => parser.parseFromString(text, 'text/xml'))
  const root = document.documentElement?.localName
  if (root === 'kml') return readKml(document)

  return root === 'gpx'
    ? readGpx(document)
    : refuseFile('This XML is not KML or GPX. Save it as one of those, or as CSV.')
}
