import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { FilterSheet } from './FilterSheet';

export function ListSearchBar({ list, placeholder, filterFields }) {
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  return (
    <Row>
      {placeholder && (
        <SearchField
          placeholder={placeholder}
          value={list.searchText}
          onChangeText={list.setSearchText}
          style={styles.search}
        />
      )}
      {filterFields && (
        <Button
          label={joinDetails('Filter', list.activeFilterCount)}
          icon={ListFilter}
          variant="tinted"
          isCompact
          onPress={() => setIsFilterOpen(true)}
        />
      )}
      {isFilterOpen && (
        <FilterSheet list={list} fields={filterFields} onClose={() => setIsFilterOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
