import * as z from 'zod'

export const mailChoiceSchema = z.object({ isOn: z.boolean().describe('Whether the user wants mail about repairs') })

export const mailStateSchema = mailChoiceSchema.extend({
  isOffered: z.boolean().describe('False on a local server, which sends no mail')
})
export type MailState = z.output<typeof mailStateSchema>
