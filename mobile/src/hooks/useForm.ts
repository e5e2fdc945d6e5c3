import { useState } from 'react'
import type * as z from 'zod'

type TextKey<Values> = { [Key in keyof Values]: Values[Key] extends string ? Key : never }[keyof Values]

/** A form's values, checked by a schema. Errors appear at the first `validate` and then follow the typing. */
export function useForm<Values extends object, Output>(schema: z.ZodType<Output>, initialValues: Values) {
  const [initial, setInitial] = useState(initialValues)
  const [values, setValues] = useState(initialValues)
  const [isChecked, setIsChecked] = useState(false)
  const [refusals, setRefusals] = useState<Partial<Record<keyof Values, string>>>({})

  const result = schema.safeParse(values)
  const issues = isChecked ? (result.error?.issues ?? []) : []
  const changed = (Object.keys(values) as (keyof Values)[]).filter(
    key => JSON.stringify(values[key]) !== JSON.stringify(initial[key])
  )

  function errorOf(key: keyof Values): string | undefined {
    return refusals[key] ?? issues.find(issue => issue.path[0] === key)?.message
  }

  function set(changes: Partial<Values>): void {
    setValues(current => ({ ...current, ...changes }))
    setRefusals({})
  }

  return {
    /** The keys whose values differ from the initial ones. */
    changed,
    errorOf,
    /** Props for a `TextField`. */
    field: (key: TextKey<Values>) => ({
      error: errorOf(key),
      onChangeText: (text: string) => set({ [key]: text } as Partial<Values>),
      value: values[key] as string
    }),
    isDirty: changed.length > 0,
    /** Starts afresh from these values. */
    reset: (next: Values) => {
      setInitial(next)
      setValues(next)
      setIsChecked(false)
      setRefusals({})
    },
    set,
    /** Shows an error that only the save could find, until the next edit. */
    setError: (key: keyof Values, message: string) => setRefusals(current => ({ ...current, [key]: message })),
    /** The parsed values, or undefined with the errors shown. */
    validate: (): Output | undefined => {
      setIsChecked(true)

      return result.data
    },
    values
  }
}

export type Form<Values extends object, Output = unknown> = ReturnType<typeof useForm<Values, Output>>
