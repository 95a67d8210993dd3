import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Signature from 'lucide-react-native/icons/signature';
import Wallet from 'lucide-react-native/icons/wallet';

export const PAYMENT_METHODS = [
  { value: 'bank_transfer', label: 'Bank transfer', icon: Landmark },
  { value: 'cheque', label: 'Cheque', icon: Signature },
  { value: 'cash', label: 'Cash', icon: Banknote },
  { value: 'other', label: 'Other', icon: Wallet },
];

export const getPaymentMethod = (payment) =>
  PAYMENT_METHODS.find(({ value }) => value === payment.method);
