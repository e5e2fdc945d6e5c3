import 'expo-router/entry'

import { defineDeadlineTask } from '@modules/location/tracking/deadlines'
import { defineLocationTask } from '@modules/location/tracking/locationTask'
import { recordFixes } from '@modules/location/tracking/recordFixes'
import { defineSyncTask } from '@modules/workspace/backgroundSync'

import { startApp } from './src/startApp'

// The system may launch the app for a task alone, with no route loaded, and drops a task that it finds undefined.
// The router only registers the screens here; they mount after this file has run.
defineLocationTask(recordFixes)
defineDeadlineTask()
defineSyncTask()
startApp()
