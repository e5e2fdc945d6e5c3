import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch, type DefaultValues, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import type * as z from 'zod'

/** react-hook-form, fitted to the kit's fields. Errors appear at the first submit and then follow the typing. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, FieldValues>,
  initial: Values
) {
  // The library changes `dirtyFields` and `errors` in place, which the React Compiler would not notice.
  'use no memo'
  const form = useForm({
    defaultValues: initial as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<Output, Values>)
  })
  const { dirtyFields, isDirty, isSubmitted } = form.formState
  const values = useWatch({ control: form.control }) as Values

  function set(changes: Partial<Values>): void {
    form.setValues(changes, { shouldDirty: true })
    // The whole form, since one field can mend another's error, as a country does a phone number's.
    if (isSubmitted) void form.trigger()
  }

  /** Props for a `TextField`. */
  const field = (name: FieldPathByValue<Values, string>) => ({
    error: form.getFieldState(name, form.formState).error?.message,
    onChangeText: (text: string) => set({ [name]: text } as Partial<Values>),
    value: values[name] as string
  })

  return { ...form, changed: Object.keys(dirtyFields) as (keyof Values & string)[], field, isDirty, set, values }
}

export type Form<Values extends FieldValues> = Pick<
  ReturnType<typeof useZodForm<Values, unknown>>,
  'field' | 'set' | 'values'
>
