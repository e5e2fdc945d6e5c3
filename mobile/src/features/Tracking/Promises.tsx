import { ListRow } from '@components/ListRow'

import { DEVICE } from './describeTracking'

/** What is recorded, why, and who sees it: said before consent, and kept on the Location screen. */
export function Promises() {
  return (
    <>
      <ListRow
        icon="pin"
        isStrong
        subtitle="Your position, at most once a minute and only while you move. Each ping is erased after 24 hours."
        title="What is recorded"
      />
      <ListRow
        icon="navigation"
        isStrong
        subtitle="Distances are ready when you open the app, inspections need not wait for GPS, and the map shows your trail and the way back to the truck."
        title="Why"
      />
      <ListRow
        icon="lock"
        isStrong
        subtitle={`It stays on ${DEVICE}. A position is sent only as part of an inspection, a photo, an asset you place or directions you ask for.`}
        title="Your employer never sees your trail"
      />
    </>
  )
}
