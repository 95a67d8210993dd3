import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { RecordRow } from '../../components/RecordRow';
import { RowCard } from '../../components/RowCard';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Tile } from '../../components/Tile';
import { MODULES } from '../../constants/modules';
import { sizes } from '../../constants/theme';
import { CreditLimitCard } from './CreditLimitCard';
import { ProfileCard } from './ProfileCard';

export function DealerOverviewTab({ dealer, header, actions, performanceCard }) {
  const navigation = useNavigation();
  const { icon: passwordIcon, ...resetPasswordAction } = actions.resetPassword;

  const renderListLink = ({ title, icon }, routeName, params) => (
    <RecordRow
      leading={<Tile icon={icon} />}
      title={title}
      hasChevron
      onPress={() => navigation.push(routeName, { dealer, ...params })}
    />
  );

  return (
    <ScrollBody>
      {header}
      <Column gap="md" style={styles.cards}>
        {!dealer.hasPassword && (
          <Notice
            tone="amber"
            icon={passwordIcon}
            message="This dealer was imported and has no password yet."
            action={resetPasswordAction}
          />
        )}
        {performanceCard}
        <CreditLimitCard dealer={dealer} onOpenStatement={actions.openStatement.onPress} />
        <ProfileCard dealer={dealer} />
        <RowCard>
          {renderListLink(MODULES.Orders, 'OrderList', { type: null })}
          {renderListLink(MODULES.Customers, 'CustomerList')}
        </RowCard>
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ cards: { paddingBottom: sizes.floatingClearance } });
