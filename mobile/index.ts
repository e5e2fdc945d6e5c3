// The location task is defined first: the system may launch the app for it alone, with no route loaded.
import '@modules/location/tracking/register'
import 'expo-router/entry'

import { keepAppOffline } from '@device/keepAppOffline'

keepAppOffline()
