import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useConfirm } from '../../context/ConfirmationContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { ScheduleSheet } from './ScheduleSheet';

const DEFAULT_SEND_HOUR = 9;

/** Submits `form`; the intent of a scheduled notification is its ISO timestamp. */
export function SendActions({ form, recipientCount }) {
  const askConfirmation = useConfirm();
  const { formatCount, formatNumber } = useNumberFormat();
  const [isScheduling, setIsScheduling] = useState(false);
  const [sendTime, setSendTime] = useState(() => setHours(startOfTomorrow(), DEFAULT_SEND_HOUR));

  async function confirmSending() {
    const { title, body } = form.getValues();
    // The server refuses an empty title or body, so its field errors need no confirmation.
    if (!title || !body) {
      form.submitValues();
      return;
    }
    const isConfirmed = await askConfirmation({
      title: `Send to ${formatCount(recipientCount, 'dealer')}?`,
      message: `“${title.trim()}” is posted to the dealer app now and cannot be recalled.`,
      confirmLabel: 'Send now',
    });
    if (isConfirmed) form.submitValues();
  }

  function submitSchedule() {
    setIsScheduling(false);
    form.submitValues(sendTime.toISOString());
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Schedule"
          icon={CalendarClock}
          variant="secondary"
          needsConnection
          isDisabled={!recipientCount || form.isSaving}
          onPress={() => setIsScheduling(true)}
        />
        <SubmitButton
          form={form}
          label={recipientCount ? `Send to ${formatNumber(recipientCount)}` : 'Send'}
          icon={Send}
          isDisabled={!recipientCount}
          onPress={confirmSending}
        />
      </ButtonRow>
      {isScheduling && (
        <ScheduleSheet
          sendTime={sendTime}
          onChange={setSendTime}
          onSubmit={submitSchedule}
          onClose={() => setIsScheduling(false)}
        />
      )}
    </>
  );
}
