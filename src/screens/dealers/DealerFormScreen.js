import { getDealer } from '../../api/dealers';
import { FormLoader } from '../../components/form/FormLoader';
import { DealerForm } from './DealerForm';

export function DealerFormScreen({ route }) {
  const dealerId = route.params?.dealerId;
  const title = dealerId ? 'Edit dealer' : 'New dealer';

  return (
    <FormLoader title={title} request={dealerId && getDealer(dealerId)}>
      {(dealer) => <DealerForm title={title} dealer={dealer} />}
    </FormLoader>
  );
}
