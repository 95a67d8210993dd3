import { replyPage } from '../responses';
import { buildId, filterRecords, FIXTURE_TIMESTAMP } from '../tables';
import { DEALERS } from './dealers';

const [NORTHGATE, HARBOUR, WESTBROOK] = DEALERS;

const getRecordFields = ({ id, name }) => ({
  recordType: 'dealer',
  recordId: id,
  dealerId: id,
  dealerName: name,
});

const ACTIVITIES = [
  {
    ...getRecordFields(NORTHGATE),
    kind: 'record_updated',
    summary: 'Dealer NRT01 updated',
    fieldChanges: [{ field: 'creditLimit', oldValue: '25000.00', newValue: '30000.00' }],
  },
  {
    ...getRecordFields(WESTBROOK),
    kind: 'status_changed',
    summary: 'Dealer WST09 suspended',
    fieldChanges: [{ field: 'status', oldValue: 'active', newValue: 'suspended' }],
  },
  {
    ...getRecordFields(HARBOUR),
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
  fixtures: { activities: ACTIVITIES },
  routes: {
    'GET /activity': ({ tables, params }) => {
      const activities = tables.activities.filter((activity) => isInRange(activity, params));
      const filterFields = ['dealerId', 'kind'];
      return replyPage(filterRecords(activities, params, { filterFields }), params);
    },
  },
};
