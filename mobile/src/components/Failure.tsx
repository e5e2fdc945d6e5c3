import { View } from 'react-native'

import { Notice } from './Notice'

type FailureProps = { message?: string }

/** Why a step did not go through, kept beside its button until the next try. */
export function Failure({ message }: FailureProps) {
  if (!message) return null

  return (
    <View role="alert">
      <Notice icon="alert" kind="danger" message={message} />
    </View>
  )
}
