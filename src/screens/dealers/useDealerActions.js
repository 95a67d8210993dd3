import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import PackagePlus from 'lucide-react-native/icons/package-plus';

import { resetDealerPassword, saveDealer } from '../../api/dealers';
import { MODULES } from '../../constants/modules';
import { useConfirm } from '../../context/ConfirmationContext';
import { useWrite } from '../../hooks/useWrite';
import { buildSuspendQuestion } from './suspendQuestion';

const buildResetQuestion = (dealer) => ({
  title: `Reset the password of ${dealer.name}?`,
  message: 'Their current password stops working. The new one is shown to you once.',
  confirmLabel: 'Reset password',
});

/**
 * Returns what can be done with `dealer`, each as the props of a Button. An action that does not
 * apply is false. `onPasswordReset` gets the dealer with its `temporaryPassword`.
 */
export function useDealerActions(dealer, { onPasswordReset }) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  // Each write keeps its own idempotency key.
  const statusWrite = useWrite();
  const passwordWrite = useWrite();
  const isActive = dealer.status === 'active';

  const buildRouteAction = (label, icon, routeName) => ({
    label,
    icon,
    needsConnection: true,
    onPress: () => navigation.push(routeName, { dealer }),
  });

  async function toggleStatus() {
    if (isActive && !(await askConfirmation(buildSuspendQuestion(dealer)))) return;
    const status = isActive ? 'suspended' : 'active';
    statusWrite.sendWrite(saveDealer(dealer.id, { ...dealer, status }), {
      successMessage: isActive ? 'Dealer suspended' : 'Dealer reactivated',
    });
  }

  async function resetPassword() {
    if (dealer.hasPassword && !(await askConfirmation(buildResetQuestion(dealer)))) return;
    passwordWrite.sendWrite(resetDealerPassword(dealer.id), { onSuccess: onPasswordReset });
  }

  return {
    createOrder: isActive && buildRouteAction('New order', ClipboardPlus, 'OrderForm'),
    addStock: buildRouteAction('Add stock', PackagePlus, 'InventoryForm'),
    createInvoice: buildRouteAction('New invoice', MODULES.Billing.icon, 'InvoiceForm'),
    recordPayment:
      Number(dealer.unpaidBalance) > 0 &&
      buildRouteAction('Record payment', Banknote, 'DealerPayment'),
    notify: buildRouteAction('Notify', MODULES.Notifications.icon, 'NotificationForm'),
    openStatement: {
      ...buildRouteAction('Statement', FileText, 'DealerStatement'),
      needsConnection: false,
    },
    toggleStatus: {
      label: isActive ? 'Suspend' : 'Reactivate',
      icon: isActive ? Ban : CircleCheck,
      needsConnection: true,
      isLoading: statusWrite.isSaving,
      onPress: toggleStatus,
    },
    resetPassword: {
      label: 'Reset password',
      icon: KeyRound,
      needsConnection: true,
      isLoading: passwordWrite.isSaving,
      onPress: resetPassword,
    },
  };
}
