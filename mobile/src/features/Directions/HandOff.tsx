import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { Failure } from '@components/Failure'
import { showToast } from '@components/Overlays/overlays'
import { Tile } from '@components/Tile'
import { useAction } from '@hooks/useAction'
import type { Point } from '@pli/domain/location/geo'
import { setStringAsync } from 'expo-clipboard'

import { HAS_NAVIGATION_APP, openNavigationApp } from './navigationApp'
import { coordinatePair } from './utils/navigationLinks'

type HandOffProps = { to: Point }

/** Needs neither a connection nor our permission to locate. */
export function HandOff({ to }: HandOffProps) {
  const navigate = useAction(() => openNavigationApp(to), { isInline: true })
  const { run: copy } = useAction(async () => {
    const pair = coordinatePair(to)
    if (await setStringAsync(pair)) showToast(`Copied ${pair}`)
    else showToast(`Could not copy ${pair}`, 'danger')
  })

  if (!HAS_NAVIGATION_APP) return <Button icon="copy" label="Copy coordinates" onPress={copy} />

  return (
    <>
      <Failure message={navigate.error && 'No navigation app was found. Copy the coordinates instead.'} />
      <ButtonRow>
        <Button icon="navigation" isWide label="Open in navigation app" onPress={navigate.run} />
        <Tile icon="copy" label="Copy coordinates" onPress={copy} />
      </ButtonRow>
    </>
  )
}
