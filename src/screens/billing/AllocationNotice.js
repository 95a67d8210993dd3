import Info from 'lucide-react-native/icons/info';

import { Notice } from '../../components/Notice';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** Summarises the allocation preview, or states why the server would reject the payment. */
export function AllocationNotice({ preview: { data, error, isCurrent }, hasSelection }) {
  const { formatCount, formatMoney } = useNumberFormat();

  if (error?.fieldErrors?.length > 0) {
    return <Notice tone="amber" message={error.fieldErrors[0].message} />;
  }
  if (!isCurrent || !data) return null;

  const invoiceCount = formatCount(data.allocations.length, 'invoice');
  const remainder = formatMoney(data.remainingBalance);
  const scope = hasSelection ? ' on those ticked' : '';
  return (
    <Notice
      tone="blue"
      icon={Info}
      message={`Goes to ${invoiceCount} and leaves ${remainder} to pay${scope}.`}
    />
  );
}
