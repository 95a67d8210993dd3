import Tags from 'lucide-react-native/icons/tags';

import { listProducts } from '../../api/catalog';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { ListScreen } from '../../components/list/ListScreen';
import { Row } from '../../components/Row';
import { TextLink } from '../../components/TextLink';
import { MODULES } from '../../constants/modules';
import { useFilteredList } from '../../hooks/useFilteredList';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';
import { ProductFilterFields } from './ProductFilterFields';
import { ProductRow } from './ProductRow';

const DEFAULT_FILTERS = { active: null, brand: null, category: null };

const STATUS_CHIPS = [
  { label: 'All', countName: 'all', values: { active: null } },
  { label: 'Active', countName: 'active', values: { active: true } },
  { label: 'Inactive', countName: 'inactive', values: { active: false } },
];

const EMPTY_STATE = {
  icon: MODULES.Products.icon,
  title: 'No products yet — add your first product',
  message: 'Your catalogue is what dealers stock and sell.',
};

export function ProductListScreen({ navigation }) {
  const { formatCount } = useNumberFormat();
  const list = useFilteredList(listProducts, DEFAULT_FILTERS, { chipFilterName: 'active' });
  const { active, brand, category } = list.filters;
  const counts = list.firstPage?.counts;
  const chips = STATUS_CHIPS.map((chip) => ({ ...chip, count: counts?.[chip.countName] }));
  const productCount = chips.find(({ values }) => values.active === active).count;
  const brandsAction = { label: 'Brands', icon: Tags, onPress: () => navigation.push('BrandList') };

  const caption = list.items?.length > 0 && (
    <Row isSpread isWrapping>
      <AppText variant="secondary">
        {joinDetails(formatCount(productCount, 'product'), brand?.name, category)}
      </AppText>
      <TextLink {...brandsAction} />
    </Row>
  );

  return (
    <ListScreen
      title="Products"
      list={list}
      searchPlaceholder="Search name or SKU"
      filterFields={ProductFilterFields}
      chips={<ChipRow options={chips} values={list.filters} onChange={list.updateFilters} />}
      header={caption}
      row={ProductRow}
      empty={EMPTY_STATE}
      createAction={{
        label: 'Add product',
        onPress: () => navigation.push('ProductForm', { brand, category }),
      }}
      menuActions={[brandsAction]}
      importResource="products"
      isExportable
    />
  );
}
