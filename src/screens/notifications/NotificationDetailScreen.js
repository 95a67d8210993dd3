import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';

import { cancelNotification, getNotification, listRecipients } from '../../api/notifications';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useConfirm } from '../../context/ConfirmationContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useWrite } from '../../hooks/useWrite';
import { DeliveryCard } from './DeliveryCard';
import { MessageCard } from './MessageCard';
import { RecipientRow } from './RecipientRow';

export function NotificationDetailScreen({ navigation, route }) {
  const { notificationId } = route.params;
  const askConfirmation = useConfirm();
  const { sendWrite, isSaving } = useWrite();
  const query = useApiQuery(getNotification(notificationId));
  const recipients = usePagedQuery(listRecipients(notificationId));
  const notification = query.data;
  const isScheduled = notification?.status === 'scheduled';

  async function confirmCancellation() {
    const isConfirmed = await askConfirmation({
      title: `Cancel “${notification.title}”?`,
      message: 'It will not be sent to any dealer.',
      confirmLabel: 'Cancel notification',
      cancelLabel: 'Keep it scheduled',
    });
    if (!isConfirmed) return;
    sendWrite(cancelNotification(notificationId), { successMessage: 'Notification cancelled' });
  }

  function reuseMessage() {
    navigation.push('NotificationForm', { title: notification.title, body: notification.body });
  }

  const action = isScheduled
    ? { label: 'Cancel notification', isLoading: isSaving, onPress: confirmCancellation }
    : { label: 'Reuse this message', icon: Copy, onPress: reuseMessage };
  const screenProps = {
    title: 'Notification',
    query,
    footer: notification && <Button variant="tinted" needsConnection {...action} />,
  };

  if (notification?.status !== 'sent') {
    return (
      <DetailScreen {...screenProps}>
        {() => (
          <>
            <MessageCard notification={notification} />
            {isScheduled && (
              <Notice
                tone="blue"
                icon={Clock}
                message="It goes to the dealers who match at that time. You can cancel it until then."
              />
            )}
          </>
        )}
      </DetailScreen>
    );
  }
  return (
    <Screen {...screenProps}>
      <PagedList
        list={recipients}
        header={
          <>
            <MessageCard notification={notification} />
            <Section title="Delivery">
              <DeliveryCard notification={notification} />
            </Section>
          </>
        }
        row={RecipientRow}
        getItemKey={(recipient) => recipient.dealerId}
        skeleton={<SkeletonRows rowCount={3} hasLeading />}
      />
    </Screen>
  );
}
