import { listDealers } from '../../api/dealers';
import { DealerDetailScreen } from './DealerDetailScreen';
import { DealerFormScreen } from './DealerFormScreen';
import { DEFAULT_VIEW, DealerListScreen } from './DealerListScreen';
import { DealerStatementScreen } from './DealerStatementScreen';

export const dealersModule = {
  drawerScreens: { Dealers: DealerListScreen },
  stackScreens: {
    DealerList: DealerListScreen,
    DealerDetail: DealerDetailScreen,
    DealerForm: DealerFormScreen,
    DealerStatement: DealerStatementScreen,
  },
  listPrefetchRequests: () => [listDealers(DEFAULT_VIEW)],
};
