import { replyPage } from '../responses';
import { buildId, filterRecords, FIXTURE_TIMESTAMP } from '../tables';
import { DEALERS } from './dealers';

const [northgate, harbour, westbrook] = DEALERS;

const describeDealerRecord = ({ id, name }) => ({
  recordType: 'dealer',
  recordId: id,
  dealerId: id,
  dealerName: name,
});

const ACTIVITIES = [
  {
    ...describeDealerRecord(northgate),
    kind: 'record_updated',
    summary: 'Dealer NRT01 updated',
    fieldChanges: [{ field: 'creditLimit', oldValue: '25000.00', newValue: '30000.00' }],
  },
  {
    ...describeDealerRecord(westbrook),
    kind: 'status_changed',
    summary: 'Dealer WST09 suspended',
    fieldChanges: [{ field: 'status', oldValue: 'active', newValue: 'suspended' }],
  },
  {
    ...describeDealerRecord(harbour),
    kind: 'password_reset',
    summary: 'Dealer password reset',
    createdAt: '2027-02-22T09:00:00Z',
  },
  {
    recordType: 'dealer',
    recordId: null,
    dealerId: null,
    dealerName: null,
    kind: 'imported',
    summary: '3 dealers imported',
    createdAt: '2027-02-20T09:00:00Z',
  },
].map((activity, index) => ({
  id: buildId(90, index),
  adminId: buildId(1, 1),
  adminName: 'Sam Okoro',
  amount: null,
  fieldChanges: [],
  createdAt: FIXTURE_TIMESTAMP,
  ...activity,
}));

function isInRange({ createdAt }, { from, to }) {
  const day = createdAt.slice(0, 10);
  return day >= (from ?? day) && day <= (to ?? day);
}

export const activityResource = {
  createTables: () => ({ activities: ACTIVITIES }),
  routes: {
    'GET /activity': ({ tables, params }) => {
      const activities = tables.activities.filter((activity) => isInRange(activity, params));
      const filterFields = ['dealerId', 'kind'];
      return replyPage(filterRecords(activities, params, { filterFields }), params);
    },
  },
};
