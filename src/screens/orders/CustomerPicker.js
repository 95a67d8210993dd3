import { useState } from 'react';

import { listCustomers } from '../../api/customers';
import { Avatar } from '../../components/Avatar';
import { SearchablePicker } from '../../components/sheet/SearchablePicker';
import { joinDetails } from '../../utils/text';
import { NewCustomerSheet } from './NewCustomerSheet';

const describeCustomer = ({ name, phone, city }) => ({
  leading: <Avatar name={name} isRound />,
  title: name,
  subtitle: joinDetails(phone, city),
});

/** Chooses one of `dealer`'s customers, or creates one. */
export function CustomerPicker({ dealer, ...pickerProps }) {
  const [draft, setDraft] = useState(null);

  if (draft) {
    return (
      <NewCustomerSheet
        dealer={dealer}
        searchText={draft.searchText}
        onCreated={pickerProps.onSelect}
        onClose={pickerProps.onClose}
      />
    );
  }
  return (
    <SearchablePicker
      title="Choose a customer"
      searchPlaceholder="Search name, phone or email"
      emptyMessage={`${dealer.name} has no customers yet.`}
      buildRequest={listCustomers}
      filters={{ dealer }}
      describeItem={describeCustomer}
      getCreateAction={(searchText) => ({
        label: 'New customer',
        needsConnection: true,
        onPress: () => setDraft({ searchText }),
      })}
      {...pickerProps}
    />
  );
}
