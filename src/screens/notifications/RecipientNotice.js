import Users from 'lucide-react-native/icons/users';

import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';

function describeEmptyAudience({ audience, region }) {
  if (audience === 'selected') return 'Choose at least one dealer.';
  if (audience === 'all') return 'There are no active dealers to send this to.';
  return region ? 'This region has no active dealers.' : 'Choose a region.';
}

/** States how many dealers `selection` reaches. `preview` is the result of useDebouncedQuery. */
export function RecipientNotice({ selection, preview }) {
  const isOnline = useIsOnline();
  const { formatCount } = useNumberFormat();

  if (!preview.isCurrent && preview.error) {
    return (
      <Notice
        message={`The recipients could not be counted. ${preview.error.message}`}
        action={{ label: 'Retry', onPress: () => preview.refetch() }}
      />
    );
  }
  if (!preview.isCurrent) {
    const message = isOnline ? 'Counting the recipients…' : 'Reconnect to count the recipients.';
    return <Notice tone="grey" icon={Users} message={message} />;
  }

  const { recipientCount } = preview.data;
  if (recipientCount === 0) {
    return <Notice tone="amber" icon={Users} message={describeEmptyAudience(selection)} />;
  }
  const noun = selection.audience === 'selected' ? 'dealer' : 'active dealer';
  return (
    <Notice
      tone="blue"
      icon={Users}
      message={`${formatCount(recipientCount, noun)} will receive this.`}
    />
  );
}
