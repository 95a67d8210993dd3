import { useState } from 'react';

import { Column } from '../../components/Column';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Toolbar } from '../../components/screen/Toolbar';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SearchResultList } from './SearchResultList';

export function SearchScreen() {
  const [searchText, setSearchText] = useState('');

  return (
    <Screen title="Search" skeleton={<SkeletonRows rowCount={2} hasLeading />}>
      <Toolbar>
        <SearchField
          placeholder="Name, code, phone or number"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
      </Toolbar>
      <ScrollBody>
        {/* The column keeps a state message at the top, clear of the keyboard. */}
        <Column gap="md">
          <SearchResultList q={searchText.trim()} onClear={() => setSearchText('')} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
