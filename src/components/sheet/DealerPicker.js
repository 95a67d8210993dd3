import { listDealers } from '../../api/dealers';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../Avatar';
import { StatusBadge } from '../StatusBadge';
import { SearchablePicker } from './SearchablePicker';

function describeDealer({ name, code, city, status }) {
  const isSuspended = status === 'suspended';
  return {
    leading: <Avatar name={name} isMuted={isSuspended} />,
    title: name,
    subtitle: joinDetails(code, city),
    trailing: isSuspended && <StatusBadge status={status} />,
  };
}

export function DealerPicker(props) {
  return (
    <SearchablePicker
      title="Choose a dealer"
      searchPlaceholder="Search name or code"
      emptyMessage="Add a dealer first, in Dealers."
      buildRequest={listDealers}
      describeItem={describeDealer}
      {...props}
    />
  );
}
