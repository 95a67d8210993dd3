import Check from 'lucide-react-native/icons/check';
import Truck from 'lucide-react-native/icons/truck';

import { transitionOrder } from '../../api/orders';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirm } from '../../context/ConfirmationContext';
import { useWrite } from '../../hooks/useWrite';
import { ORDER_TYPE_LABELS } from './orderTypes';

const buildCancelQuestion = ({ number, type, customerName }) => ({
  title: `Cancel ${number}?`,
  message: `This ${type} for ${customerName} will not be fulfilled or invoiced. It cannot be reopened.`,
  confirmLabel: `Cancel ${type}`,
  cancelLabel: `Keep ${type}`,
});

/** One button for each of the order's `allowedTransitions`. */
export function OrderActions({ order, onFulfil }) {
  const askConfirmation = useConfirm();
  const confirmation = useWrite();
  const cancellation = useWrite();
  const { id, type, allowedTransitions, updatedAt } = order;

  const sendTransition = ({ sendWrite }, status) =>
    sendWrite(transitionOrder(id, { status, updatedAt }), {
      successMessage: `${ORDER_TYPE_LABELS[type]} ${status}`,
    });

  async function cancelOrder() {
    if (await askConfirmation(buildCancelQuestion(order)))
      sendTransition(cancellation, 'cancelled');
  }

  return (
    <ButtonRow>
      {allowedTransitions.includes('cancelled') && (
        <Button
          label={`Cancel ${type}`}
          variant="secondary"
          needsConnection
          isLoading={cancellation.isSaving}
          onPress={cancelOrder}
        />
      )}
      {allowedTransitions.includes('confirmed') && (
        <Button
          label={`Confirm ${type}`}
          icon={Check}
          needsConnection
          isLoading={confirmation.isSaving}
          onPress={() => sendTransition(confirmation, 'confirmed')}
        />
      )}
      {allowedTransitions.includes('fulfilled') && (
        <Button label={`Fulfil ${type}`} icon={Truck} needsConnection onPress={onFulfil} />
      )}
    </ButtonRow>
  );
}
