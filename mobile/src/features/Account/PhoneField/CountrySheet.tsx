import { Block } from '@components/Block'
import { EmptyState } from '@components/EmptyState'
import { ListRow } from '@components/ListRow'
import { LongList } from '@components/LongList'
import { SearchField } from '@components/SearchField'
import { Sheet } from '@components/Sheet'
import { useState } from 'react'

import { searchCountries } from './countries'
import { Flag } from './Flag'

type CountrySheetProps = { chosen: string; onChoose: (code: string) => void; onClose: () => void }

export function CountrySheet({ chosen, onChoose, onClose }: CountrySheetProps) {
  const [search, setSearch] = useState('')

  return (
    <Sheet isScrollable={false} onClose={onClose} title="Country">
      <Block>
        <SearchField
          label="Search countries"
          onChangeText={setSearch}
          placeholder="Country or dialing code"
          value={search}
        />
      </Block>
      <LongList
        data={searchCountries(search, chosen)}
        key={search}
        keyExtractor={country => country.code}
        ListEmptyComponent={
          <EmptyState message="Try its English name, or a code such as +49." title="No such country" />
        }
        renderItem={({ item }) => (
          <ListRow
            hasChevron={false}
            isSelected={item.code === chosen}
            leading={<Flag code={item.code} />}
            onPress={() => onChoose(item.code)}
            title={item.name}
            value={item.dialingCode}
          />
        )}
      />
    </Sheet>
  )
}
