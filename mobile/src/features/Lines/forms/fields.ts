import { addressSchema } from '@pli/domain/assets/schemas'
import { latitudeSchema, longitudeSchema, placeSchema } from '@pli/domain/location/schemas'
import { parseDecimal } from '@utils/parseDecimal'
import * as z from 'zod'

export type PlaceValues = { address: string; lat: string; lon: string }

function typedNumber(schema: z.ZodType<number, number>) {
  return z.string().transform(parseDecimal).pipe(schema)
}

/** The part of a form that places a pole or a substation. */
export const placeFormSchema = z
  .object({
    address: z
      .string()
      .pipe(addressSchema.unwrap())
      .transform(address => address || null),
    lat: typedNumber(latitudeSchema),
    lon: typedNumber(longitudeSchema)
  })
  .superRefine(({ lat, lon }, context) => {
    const message = placeSchema.safeParse({ lat, lon }).error?.issues.find(issue => issue.path.length === 0)?.message
    if (message) context.addIssue({ code: 'custom', message, path: ['lat'] })
  })

export function placeValuesOf(asset: { address: string | null; lat: number; lon: number } | undefined): PlaceValues {
  return { address: asset?.address ?? '', lat: String(asset?.lat ?? ''), lon: String(asset?.lon ?? '') }
}

/** An edit carries only what changed, so that it does not undo someone else's edit of another field. */
export function changedPlace({ address, lat, lon }: z.output<typeof placeFormSchema>, changed: readonly string[]) {
  return {
    ...(changed.includes('address') && { address }),
    ...((changed.includes('lat') || changed.includes('lon')) && { place: { lat, lon } })
  }
}
