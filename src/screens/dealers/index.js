import { listDealers } from '../../api/dealers';
import { DealerFormScreen } from './DealerFormScreen';
import { DEFAULT_VIEW, DealerListScreen } from './DealerListScreen';

export const dealersModule = {
  drawerScreens: { Dealers: DealerListScreen },
  stackScreens: { DealerList: DealerListScreen, DealerForm: DealerFormScreen },
  listPrefetchRequests: () => [listDealers(DEFAULT_VIEW)],
};
