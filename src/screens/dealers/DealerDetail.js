import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { FloatingButton } from '../../components/list/FloatingButton';
import { HeaderButton } from '../../components/screen/HeaderButton';
import { HeaderMenu } from '../../components/screen/HeaderMenu';
import { Screen } from '../../components/screen/Screen';
import { DealerHeader } from './DealerHeader';
import { DealerOverviewTab } from './DealerOverviewTab';
import { DealerRecordsTab } from './DealerRecordsTab';
import { TabBar } from './TabBar';
import { TemporaryPasswordSheet } from './TemporaryPasswordSheet';
import { useDealerActions } from './useDealerActions';

const TABS = ['Overview', 'Activity', 'Inventory', 'Invoices'];

/** `query` is the dealer's read, and has data. */
export function DealerDetail({ query, performanceCard }) {
  const dealer = query.data;
  const navigation = useNavigation();
  const [tab, setTab] = useState('Overview');
  const [credentials, setCredentials] = useState(null);
  const actions = useDealerActions(dealer, { onPasswordReset: setCredentials });
  const { createOrder, addStock, recordPayment, createInvoice, openStatement, resetPassword } =
    actions;
  const primaryAction = { Overview: createOrder, Inventory: addStock, Invoices: recordPayment }[
    tab
  ];

  const headerActions = (
    <>
      <HeaderButton
        icon={Pencil}
        label="Edit dealer"
        needsConnection
        onPress={() => navigation.push('DealerForm', { dealerId: dealer.id })}
      />
      <HeaderMenu
        title={dealer.name}
        actions={[
          createOrder,
          addStock,
          recordPayment,
          createInvoice,
          openStatement,
          resetPassword,
        ]}
      />
    </>
  );
  const header = (
    <DealerHeader dealer={dealer} actions={actions}>
      <TabBar tabs={TABS} selectedTab={tab} onSelect={setTab} />
    </DealerHeader>
  );

  return (
    <Screen title="Dealer" query={query} headerActions={headerActions}>
      {tab === 'Overview' ? (
        <DealerOverviewTab
          dealer={dealer}
          header={header}
          actions={actions}
          performanceCard={performanceCard}
        />
      ) : (
        <DealerRecordsTab key={tab} tab={tab} dealer={dealer} header={header} />
      )}
      {primaryAction && <FloatingButton {...primaryAction} />}
      {credentials && (
        <TemporaryPasswordSheet
          title={`New password for ${dealer.name}`}
          dealer={credentials}
          onClose={() => setCredentials(null)}
        />
      )}
    </Screen>
  );
}
