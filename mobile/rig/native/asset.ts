// expo-asset: AssetModule.kt and AssetModule.swift. React Native's own resolver runs as in a release, where an asset on
// Android is a resource's name, with no file until it is loaded. Jest gives every asset the same id, so all are a font.

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { writeToCache } from '../disk'
import { native } from '../process'

const FONT = {
  hash: 'font',
  httpServerLocation: '/assets/assets/fonts',
  name: 'PublicSans-Bold',
  scales: [1],
  type: 'ttf'
}

export const registry = { getAssetByID: () => FONT, registerAsset: () => 1 }

export const ExpoAsset = {
  downloadAsync: native((uri, hash, type) => {
    if (uri.startsWith('file:')) return uri

    return writeToCache(
      `ExponentAsset-${hash}.${type}`,
      readFileSync(join(__dirname, `../../assets/fonts/${FONT.name}.ttf`))
    )
  })
}
