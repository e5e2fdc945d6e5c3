import { TextField } from '@components/TextField'
import type { ComponentProps } from 'react'

type EmailFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>

export function EmailField(props: EmailFieldProps) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      label="Email"
      {...props}
    />
  )
}
