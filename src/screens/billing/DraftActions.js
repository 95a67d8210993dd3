import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';

import { issueInvoice } from '../../api/billing';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirm } from '../../context/ConfirmationContext';
import { useWrite } from '../../hooks/useWrite';
import { buildIssueQuestion } from './issueQuestion';

export function DraftActions({ invoice }) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const { sendWrite, isSaving } = useWrite();

  async function issueDraft() {
    if (!(await askConfirmation(buildIssueQuestion(invoice)))) return;
    sendWrite(issueInvoice(invoice.id, invoice.updatedAt), {
      successMessage: ({ number }) => `${number} issued`,
    });
  }

  return (
    <ButtonRow>
      <Button
        label="Edit"
        icon={Pencil}
        variant="secondary"
        needsConnection
        onPress={() => navigation.push('InvoiceForm', { invoiceId: invoice.id })}
      />
      <Button
        label="Issue invoice"
        icon={Send}
        needsConnection
        isLoading={isSaving}
        onPress={issueDraft}
      />
    </ButtonRow>
  );
}
