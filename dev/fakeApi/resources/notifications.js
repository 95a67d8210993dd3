import testLogin from '../../testLogin.json';
import { createFieldProblem, replyCreated, replyPage } from '../responses';
import {
  buildId,
  filterRecords,
  findRecord,
  FIXTURE_TIMESTAMP,
  insertRecord,
  requireFields,
} from '../tables';
import { getDealerFields } from './dealers';

const DEFAULTS = {
  audience: 'all',
  region: null,
  dealerIds: null,
  failureReason: null,
  recipientCount: 0,
  readCount: 0,
  sentBy: buildId(1, 0),
  sentByName: testLogin.name,
  scheduledAt: null,
  sentAt: null,
  createdAt: FIXTURE_TIMESTAMP,
};

const NOTIFICATIONS = [
  {
    title: 'Easter opening hours',
    body: 'Head office is closed from Friday to Monday.',
    status: 'scheduled',
    scheduledAt: '2027-03-25T09:00:00Z',
  },
  {
    title: 'Spring price list',
    body: 'New prices apply from April 1. Orders placed before then keep today’s prices.',
    status: 'sent',
    sentAt: FIXTURE_TIMESTAMP,
    recipientCount: 2,
    readCount: 1,
  },
  {
    title: 'Coastal demo day',
    body: 'Book your demo bikes by the end of the month.',
    audience: 'region',
    region: 'South',
    status: 'failed',
    scheduledAt: FIXTURE_TIMESTAMP,
    failureReason: 'This region has no active dealers.',
  },
].map((notification, index) => ({ ...DEFAULTS, id: buildId(70, index), ...notification }));

function findRecipients({ dealers }, { audience, region, dealerIds }) {
  if (audience === 'selected') return dealers.filter(({ id }) => dealerIds.includes(id));
  return dealers.filter(
    (dealer) => dealer.status === 'active' && (audience === 'all' || dealer.region === region),
  );
}

export const notificationsResource = {
  fixtures: { notifications: NOTIFICATIONS },
  routes: {
    'GET /notifications': ({ tables, params }) => {
      const fields = { searchFields: ['title', 'body'], filterFields: ['status'] };
      return replyPage(filterRecords(tables.notifications, params, fields), params);
    },
    'POST /notifications': ({ tables, body }) => {
      requireFields(body, ['title', 'body']);
      const recipientCount = findRecipients(tables, body).length;
      if (recipientCount === 0) {
        throw createFieldProblem('audience', 'No dealer would receive this.', 'no_recipients');
      }
      const delivery = body.scheduledAt
        ? { status: 'scheduled' }
        : { status: 'sent', sentAt: FIXTURE_TIMESTAMP, recipientCount };
      const notification = { ...DEFAULTS, ...body, ...delivery };
      return replyCreated(insertRecord(tables.notifications, notification));
    },
    'POST /notifications/preview': ({ tables, body }) => ({
      recipientCount: findRecipients(tables, body).length,
    }),
    'GET /notifications/{id}': ({ tables, id }) => findRecord(tables.notifications, id),
    'GET /notifications/{id}/recipients': ({ tables, id, params }) => {
      const notification = findRecord(tables.notifications, id);
      const dealers = notification.status === 'sent' ? findRecipients(tables, notification) : [];
      const recipients = dealers.map((dealer, index) => ({
        ...getDealerFields(dealer),
        readAt: index < notification.readCount ? FIXTURE_TIMESTAMP : null,
      }));
      return replyPage(recipients, params);
    },
    'POST /notifications/{id}/cancel': ({ tables, id }) =>
      Object.assign(findRecord(tables.notifications, id), { status: 'cancelled' }),
  },
};
