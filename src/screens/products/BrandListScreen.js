import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';

import { listBrands } from '../../api/catalog';
import { ListScreen } from '../../components/list/ListScreen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useFilteredList } from '../../hooks/useFilteredList';
import { BrandRow } from './BrandRow';
import { BrandSheet } from './BrandSheet';

const NEW_BRAND = { name: '', active: true };

const EMPTY_STATE = {
  icon: Tags,
  title: 'No brands yet — add your first brand',
  message: 'Every product belongs to a brand.',
};

export function BrandListScreen() {
  const list = useFilteredList(listBrands, {});
  const [editedBrand, setEditedBrand] = useState(null);

  return (
    <ListScreen
      title="Brands"
      list={list}
      searchPlaceholder="Search brands"
      row={BrandRow}
      rowProps={{ onPress: setEditedBrand }}
      skeleton={<SkeletonRows hasLeading />}
      empty={EMPTY_STATE}
      createAction={{ label: 'Add brand', onPress: () => setEditedBrand(NEW_BRAND) }}
    >
      {editedBrand && <BrandSheet brand={editedBrand} onClose={() => setEditedBrand(null)} />}
    </ListScreen>
  );
}
