import * as z from 'zod'

import { nameSchema } from '../../schemas'
import { since } from '../../sync/inputVersions'
import { defineCommand, findRecord, withEdits } from '../../sync/rules'

export const renameCompany = defineCommand({
  right: 'manageCompany',
  run(context, changes) {
    context.put('companies', withEdits(context, findRecord(context, 'companies', context.companyId), changes))
  },
  schema: since(2, z.object({ name: nameSchema }))
})
