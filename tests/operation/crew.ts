import { setTimeout } from 'node:timers/promises'

import { expect } from 'vitest'

import { newId } from '../../server/database/newId'
import { download, newInspection, outcomesOf, pictureOf, takeCopy, upload } from '../../server/sync/__tests__/field'
import { createTestUser } from '../../server/testing/testUser'

const DEVICES = 4

/** The same session, talking to another process. */
export const through = ({ url }, user) =>
  createTestUser(url, { account: { ...user.account, companyId: user.companyId }, token: user.token }, Date.now)

/** Devices that save inspections and upload their photos without pause, and note what was acknowledged. */
export function createCrew(inspector) {
  const jobs = []
  const cutOff = []
  const finished = () => jobs.filter(job => job.isUploaded).length

  async function newJob() {
    const photoId = newId()
    const job = {
      inspection: newInspection({ photoIds: [photoId] }),
      photo: await pictureOf().jpeg().toBuffer(),
      photoId
    }
    jobs.push(job)

    return job
  }

  /** From the start each time, as a phone that lost the reply would. Successive requests go to successive servers. */
  async function send(job, nextServer) {
    expect(outcomesOf(await through(nextServer(), inspector).sync([job.inspection], { cursor: null }))).toEqual([
      'applied'
    ])
    job.isSaved = true
    await upload(through(nextServer(), inspector), 'photos', job.photoId, job.photo)
    job.isUploaded = true
  }

  /** Only a broken connection is excused. An error from a live server fails the test. */
  async function attempt(job, nextServer) {
    try {
      await send(job, nextServer)
    } catch (error) {
      if (!(error instanceof TypeError)) throw error
      cutOff.push(job)
      await setTimeout(10)
    }
  }

  return {
    cutOffCount: () => cutOff.length,
    async expectAcknowledgedKept(server) {
      const reader = through(server, inspector)
      const { inspections = [], photos = [] } = await takeCopy(reader)
      const lost = jobs.filter(job => job.isSaved && !inspections.some(({ id }) => id === job.inspection.id))
      expect(lost).toEqual([])
      expect(jobs.filter(job => job.isUploaded && !photos.find(({ id }) => id === job.photoId).isUploaded)).toEqual([])
    },
    /** Holds whatever was acknowledged: no command is half applied, and each file that a record promises is whole. */
    async expectWhole(server, user = inspector) {
      const reader = through(server, user)
      const { findings, inspections, photos, repairs } = await takeCopy(reader)
      expect([findings.length, photos.length]).toEqual([inspections.length * 6, inspections.length])
      expect(repairs.map(repair => repair.number).toSorted((a, b) => a - b)).toEqual(
        inspections.map((_, index) => index + 1)
      )
      for (const { id } of photos.filter(photo => photo.isUploaded)) {
        expect((await download(reader, `/photos/${id}`)).bytes.equals(jobs.find(job => job.photoId === id).photo)).toBe(
          true
        )
        expect((await download(reader, `/photos/${id}/thumbnail`)).status).toBe(200)
      }

      return inspections.length
    },
    jobs,
    /** Sends again what was cut off. */
    async resend(server) {
      for (const job of cutOff.splice(0)) await send(job, () => server)
    },
    /** Resolves once `count` more photos are acknowledged. */
    async untilFinished(count) {
      const goal = finished() + count
      await expect.poll(finished, { interval: 2, timeout: 60_000 }).toBeGreaterThanOrEqual(goal)
    },
    /** Works until `events` has run. */
    async workDuring(servers, events) {
      const shift = { isOver: false, turn: 0 }
      const nextServer = () => servers[shift.turn++ % servers.length]
      const devices = Array.from({ length: DEVICES }, async () => {
        while (!shift.isOver) await attempt(cutOff.shift() ?? (await newJob()), nextServer)
      })
      await Promise.all([...devices, events().finally(() => (shift.isOver = true))])
    }
  }
}
