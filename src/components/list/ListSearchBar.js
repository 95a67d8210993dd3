import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes } from '../../constants/theme';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { FilterSheet } from './FilterSheet';

export function ListSearchBar({ list, placeholder, filterFields }) {
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < sizes.narrowScreen * fontScale;
  const filterLabel = joinDetails('Filter', list.sheetFilterCount);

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
          aria-label={filterLabel}
          label={isNarrow ? joinDetails(list.sheetFilterCount) : filterLabel}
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
