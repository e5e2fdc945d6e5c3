import { phone } from './phone'

export function defineTask(name, executor) {
  phone.executors.set(name, executor)
}
