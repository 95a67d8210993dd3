import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice } from '../../components/Notice';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** `credit` is the order's preview. The warning does not block saving. */
export function CreditWarning({ credit }) {
  const { formatMoney } = useNumberFormat();
  if (!credit?.overCreditLimit) return null;
  const excess = formatMoney(credit.overCreditLimitBy);

  return (
    <Notice
      tone="amber"
      icon={TriangleAlert}
      message={`This dealer is ${excess} over their ${formatMoney(credit.creditLimit)} credit limit.`}
    />
  );
}
