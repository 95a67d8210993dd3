import WifiOff from 'lucide-react-native/icons/wifi-off';

import { OFFLINE_WRITE_MESSAGE } from '../../constants/messages';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useScrollToError } from '../../hooks/useScrollToError';
import { useScrollToFocusedField } from '../../hooks/useScrollToFocusedField';
import { Notice } from '../Notice';
import { Sheet } from '../sheet/Sheet';
import { SheetBody } from '../sheet/SheetBody';
import { SheetHeader } from '../sheet/SheetHeader';
import { FormNotice } from './FormNotice';
import { SubmitButton } from './SubmitButton';

/** The sheet of a short `useApiForm`. */
export function FormSheet({ form, title, subtitle, headerAction, submitLabel, onClose, children }) {
  const isOnline = useIsOnline();
  const confirmDiscard = useConfirmDiscard(form);
  const scrollRefs = useScrollToError(form);
  const scrollToFocusedField = useScrollToFocusedField(form, scrollRefs);

  async function requestClose() {
    if (await confirmDiscard()) onClose();
  }

  return (
    <Sheet label={title} onClose={requestClose} canSwipeClosed={!form.isDirty}>
      <SheetBody {...scrollRefs} onLayout={scrollToFocusedField}>
        <SheetHeader title={title} subtitle={subtitle} action={headerAction} />
        {children}
        <FormNotice form={form} />
        {!isOnline && <Notice tone="grey" icon={WifiOff} message={OFFLINE_WRITE_MESSAGE} />}
        <SubmitButton form={form} label={submitLabel} />
      </SheetBody>
    </Sheet>
  );
}
