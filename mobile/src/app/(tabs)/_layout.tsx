import { HomeTabs } from '@features/Shell/HomeTabs'

export default function TabsLayout() {
  return <HomeTabs waitingRepairs={0} />
}
