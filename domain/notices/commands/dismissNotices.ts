import * as z from 'zod'

import { LIMITS } from '../../api/limits'
import { idSchema, listSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand } from '../../sync/rules'

/** A phone's own run of a rule can give a notice that the server's did not, so an unknown id is no error. */
export const dismissNotices = defineCommand({
  isQuiet: true,
  right: 'readNotices',
  run(context, { noticeIds }) {
    for (const id of new Set(noticeIds)) {
      const notice = context.records.get('notices', id)
      if (notice?.userId === context.actor.id && !notice.seenAt)
        context.put('notices', { ...notice, seenAt: context.at })
    }
  },
  schema: since(2, z.object({ noticeIds: listSchema(idSchema, LIMITS.commandsPerSync, 'notices') }))
})
