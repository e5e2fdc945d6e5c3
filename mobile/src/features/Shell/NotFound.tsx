import { Button } from '@components/Button'
import { EmptyState } from '@components/EmptyState'
import { Screen } from '@components/Screen'
import { router } from 'expo-router'

export function NotFound() {
  return (
    <Screen hasBack={false}>
      <EmptyState icon="search" message="The link may be mistyped or out of date." title="There is no such screen">
        <Button label="Go to the start" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  )
}
