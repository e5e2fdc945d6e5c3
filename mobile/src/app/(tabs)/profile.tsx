import { ProfileScreen } from '@features/Account/Profile'

export default function ProfileRoute() {
  return <ProfileScreen />
}
