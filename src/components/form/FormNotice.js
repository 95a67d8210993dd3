import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice } from '../Notice';

/** A conflict with its Reload, or a rejection that belongs to no field. */
export function FormNotice({ form: { rejection, reloadRecord } }) {
  if (rejection?.isConflict) {
    return (
      <Notice
        tone="amber"
        icon={TriangleAlert}
        message={`${rejection.message} Reload to see their changes; your edits are kept.`}
        action={{ label: 'Reload', onPress: reloadRecord, needsConnection: true }}
      />
    );
  }
  return rejection?.message ? <Notice message={rejection.message} /> : null;
}
