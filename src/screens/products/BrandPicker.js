import { listBrands, saveBrand } from '../../api/catalog';
import { SearchablePicker } from '../../components/sheet/SearchablePicker';
import { StatusBadge } from '../../components/StatusBadge';
import { useWrite } from '../../hooks/useWrite';

const describeBrand = ({ name, active }) => ({
  title: name,
  trailing: !active && <StatusBadge status="inactive" />,
});

/** With `canAdd`, a name that is not listed can be saved as a brand and chosen in one step. */
export function BrandPicker({ canAdd, onSelect, ...pickerProps }) {
  const { sendWrite, isSaving } = useWrite();

  function getCreateAction(name, brands) {
    const isListed = brands?.some((brand) => brand.name.toLowerCase() === name.toLowerCase());
    if (!canAdd || name === '' || isListed) return undefined;
    return {
      label: `Add “${name}”`,
      needsConnection: true,
      isLoading: isSaving,
      onPress: () => sendWrite(saveBrand(null, { name }), { onSuccess: onSelect }),
    };
  }

  return (
    <SearchablePicker
      title="Choose a brand"
      searchPlaceholder={canAdd ? 'Search or add' : 'Search'}
      emptyMessage={canAdd ? 'Type a name above to add a brand.' : undefined}
      buildRequest={listBrands}
      describeItem={describeBrand}
      getCreateAction={getCreateAction}
      onSelect={onSelect}
      {...pickerProps}
    />
  );
}
