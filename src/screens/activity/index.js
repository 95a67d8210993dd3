import { listActivity } from '../../api/activity';
import { ActivityListScreen } from './ActivityListScreen';

export const activityModule = {
  drawerScreens: { Activity: ActivityListScreen },
  stackScreens: { ActivityList: ActivityListScreen },
  listPrefetchRequests: () => [listActivity()],
};
