import { FileMissing, Unreachable } from '@api/http'
import { createTransport } from '@api/transport'
import { eraseWorkspace, openWorkspace } from '@database/workspace'
import { createFileSync } from '@sync/fileSync'
import { createRecordSync } from '@sync/recordSync'
import { makeRoom, tidyStores } from '@sync/tidyStores'
import sharp from 'sharp'

import { createDisk } from './disk'

const JPEG = await sharp({ create: { background: 'grey', channels: 3, height: 8, width: 8 } })
  .jpeg()
  .toBuffer()
const PDF = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n')

/** Each file has its own bytes, so that one stored under another's id shows. */
export const bytesOf = (kind, id) => Buffer.concat([kind === 'photos' ? JPEG : PDF, Buffer.from(id)])

/** A phone without its screens: the app's own store, sync and transport, on a disk and a network that can fail. */
export async function createDevice({ clock, newId, serverUrl, user }) {
  const disk = createDisk()
  const owner = { companyId: user.companyId, serverUrl, userId: user.id }

  const direct = createTransport(
    async () => ({ serverUrl, token: device.token }),
    async ({ headers, id, url }) => {
      if (!disk.files.has(id)) throw new FileMissing()
      const body = new FormData()
      body.append('file', new Blob([bytesOf(url.includes('/photos') ? 'photos' : 'documents', id)]), id)
      const response = await fetch(url, { body, headers, method: 'POST' }).catch(() =>
        Promise.reject(new Unreachable())
      )

      return { body: await response.text(), status: response.status }
    }
  )

  const device = {
    /** The way to the server that passes neither `network` nor `onRequest`. */
    direct,
    disk,
    erase: () => eraseWorkspace(owner, disk.mount().openKeyValue),
    /** Opens the app anew from what is on the disk. */
    async launch() {
      if (device.run) device.run.isKilled = true
      const run = (device.run = disk.mount())
      const now = () => clock() + device.skew
      device.workspace = await openWorkspace(owner, {
        freeBytes: async () => (disk.files.size > disk.roomForFiles ? 0 : Infinity),
        newId,
        now,
        openKeyValue: run.openKeyValue,
        removeFile: run.removeFile
      })
      device.transport = Object.fromEntries(
        Object.entries(direct).map(([name, call]) => [
          name,
          (...args) => {
            if (run.isKilled) return Promise.reject(new Unreachable())
            const onAnswer = device.onRequest(name, ...args)

            return device.network(() => call(...args).then(onAnswer), name, args[0])
          }
        ])
      )
      const { transport, workspace } = device
      const syncRecords = createRecordSync(workspace, transport)
      device.syncRecords = () =>
        makeRoom(workspace)
          .then(syncRecords)
          .then(() => tidyStores(workspace))
      device.syncFiles = createFileSync(workspace, transport, () => undefined)
    },
    /** Every request passes through this. Replace it to drop, repeat or delay. */
    network: (deliver, _name, _request) => deliver(),
    newPhoto() {
      const id = newId()
      disk.files.add(id)

      // About half are from the camera, without a draw that would shift the seed's history.
      return { id, isDeviceTime: id < 'i', place: null, takenAt: clock() }
    },
    /** Told of each request. What it returns gets each answer of the server, also one that the network then loses. */
    onRequest:
      (_name, ..._args) =>
      answer =>
        answer,
    run: undefined,
    skew: 0,
    async sync() {
      await device.syncRecords()
      await device.syncFiles()
      await device.syncRecords()
    },
    syncFiles: undefined,
    syncRecords: undefined,
    token: user.token,
    transport: undefined,
    user,
    workspace: undefined
  }
  await device.launch()

  return device
}
