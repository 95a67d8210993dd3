import { formatTimestamp } from '../../utils/dates';

export const DELIVERY_NOTE = 'Notifications are posted to the dealer app, not pushed or emailed.';

export function describeAudience({ audience, region, dealerIds }, formatCount) {
  if (audience === 'region') return `${region} region`;
  if (audience === 'selected') return formatCount(dealerIds.length, 'chosen dealer');
  return 'All active dealers';
}

/** Returns when a notification was sent, or else the time for which it was scheduled. */
export const formatSendTime = ({ sentAt, scheduledAt }) => formatTimestamp(sentAt ?? scheduledAt);
