import { findRecord } from '@pli/domain/sync/rules'
import { DAY } from '@pli/domain/time'
import sharp from 'sharp'

import { readRecord } from '../database/readRecords'
import { mediaKey } from '../media/mediaKey'
import { storeBytes } from '../media/partialFiles'
import type { Services } from '../services'
import { runServerRule } from '../sync/runServerRule'
import { withCompanyLock } from '../sync/withCompanyLock'
import { drawPicture } from './pictures/drawPicture'
import { sampleCompany } from './sampleCompany'
import type { Script } from './script'
import { seedCompany } from './seedCompany'
import { sampleTerritory } from './territory'
import { writeDocument } from './writeDocument'

/** Photos of one defect share a drawing. */
async function storePictures(services: Services, { companyId, pictures }: Script): Promise<void> {
  const drawings = new Map<string, Promise<[Buffer, Buffer]>>()
  await Promise.all(
    pictures.map(async ({ id, isRepaired, item }) => {
      const subject = `${item} ${isRepaired}`
      if (!drawings.has(subject)) {
        drawings.set(
          subject,
          drawPicture(item, isRepaired).then(async photo => [photo, await sharp(photo).resize(320).toBuffer()])
        )
      }
      const [photo, thumbnail] = await drawings.get(subject)!
      await storeBytes(services, mediaKey(companyId, 'photos', id), photo)
      await storeBytes(services, mediaKey(companyId, 'thumbnails', id), thumbnail)
    })
  )
}

async function attachStructureList(services: Services, script: Script): Promise<string> {
  const content = await writeDocument(sampleTerritory().lines[0]!)
  const id = script.issue(1, script.people[0]!, script.now - 90 * DAY, 'attachDocument', {
    lineId: script.rounds[0]!.find(step => step.type === 'createLine')!.id,
    mimeType: 'application/pdf',
    sizeBytes: content.length,
    title: 'Structure list'
  })
  await storeBytes(services, mediaKey(script.companyId, 'documents', id), content)

  return id
}

/** Generates the sample company unless it exists. Its files go first, so that no record ever lacks one. */
export async function seedSample(services: Services): Promise<void> {
  const script = sampleCompany(services.now())
  const { companyId, now, people, pictures } = script
  if (await readRecord(services.database, companyId, 'companies', companyId)) return
  const [documentId] = await Promise.all([attachStructureList(services, script), storePictures(services, script)])

  await withCompanyLock(services.database, companyId, async (transaction, { counter }) => {
    // Another process got here first.
    if (counter > 0) return
    await seedCompany(transaction, script)
    await runServerRule(transaction, { actor: people[0]!.id, companyId, now }, context => {
      for (const { id } of pictures) context.put('photos', { ...findRecord(context, 'photos', id), isUploaded: true })
      context.put('documents', { ...findRecord(context, 'documents', documentId), isUploaded: true })
    })
  })
}
