import { startOfMinute } from 'date-fns/startOfMinute';
import { startOfToday } from 'date-fns/startOfToday';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FieldRow } from '../../components/form/FieldRow';
import { PickerButton } from '../../components/form/PickerButton';
import { SystemDatePicker } from '../../components/form/SystemDatePicker';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetBody } from '../../components/sheet/SheetBody';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { convertToDay, formatDay, formatTime } from '../../utils/dates';

/** `sendTime` is a Date: an instant, shown in the phone's time zone like every timestamp. */
export function ScheduleSheet({ sendTime, onChange, onSubmit, onClose }) {
  const [pickerMode, setPickerMode] = useState(null);

  function selectDate(date) {
    setPickerMode(null);
    onChange(startOfMinute(date));
  }

  const renderField = (mode, label, text, icon) => (
    <FieldFrame label={label}>
      <PickerButton label={label} text={text} icon={icon} onPress={() => setPickerMode(mode)} />
    </FieldFrame>
  );

  return (
    <Sheet label="Send later" onClose={onClose}>
      <SheetBody>
        <SheetHeader
          title="Send later"
          subtitle="In this phone’s time zone. You can cancel until it is sent."
        />
        <FieldRow>
          {renderField('date', 'Date', formatDay(convertToDay(sendTime)), Calendar)}
          {renderField('time', 'Time', formatTime(sendTime), Clock)}
        </FieldRow>
        <Button label="Schedule notification" needsConnection onPress={onSubmit} />
        {pickerMode && (
          <SystemDatePicker
            mode={pickerMode}
            value={sendTime}
            minimumDate={pickerMode === 'date' ? startOfToday() : undefined}
            onConfirm={selectDate}
            onCancel={() => setPickerMode(null)}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
