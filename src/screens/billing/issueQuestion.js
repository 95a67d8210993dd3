import { formatDay } from '../../utils/dates';

export const buildIssueQuestion = ({ dealerName, issueDate, dueDate }) => ({
  title: `Issue this invoice to ${dealerName}?`,
  message: `It will be dated ${formatDay(issueDate)} and due on ${formatDay(dueDate)}. It gets its number and can no longer be edited.`,
  confirmLabel: 'Issue invoice',
});
