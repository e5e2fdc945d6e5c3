import { queryClient } from '@api/queryClient'
import { useAction } from '@hooks/useAction'
import {
  CAN_NOTIFY,
  readNotificationPermission,
  requestNotificationPermission
} from '@modules/notifications/systemNotifications'
import { useLocalValue } from '@modules/workspace/useLocalValue'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState, Linking } from 'react-native'

/** The phone's permission to tell of new jobs. The system prompts once, and after that only its settings can give it. */
export function useJobAlerts() {
  const [wasAsked, setWasAsked] = useLocalValue('jobAlertsAsked:1', false)
  const { data: permission, refetch } = useQuery(
    { queryFn: readNotificationPermission, queryKey: ['notificationPermission'], staleTime: 0 },
    queryClient
  )
  const isOff = CAN_NOTIFY && !!permission && permission !== 'granted'
  const turningOn = useAction(async () => {
    const answer = await requestNotificationPermission()
    if (answer !== 'granted' && wasAsked) await Linking.openSettings()
    await setWasAsked(true)
    await refetch()
  })

  useEffect(() => {
    const returning = AppState.addEventListener('change', state => state === 'active' && void refetch())

    return () => returning.remove()
  }, [refetch])

  return { isOff, isWorthOffering: isOff && !wasAsked, turnOn: turningOn.run }
}
