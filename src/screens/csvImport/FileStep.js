import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { FormSection } from '../../components/form/FormSection';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';

function renderColumns(heading, columns, tone) {
  return (
    <Column gap="sm">
      <AppText variant="label">{heading}</AppText>
      <Row isWrapping>
        {columns.map((column) => (
          <Badge key={column} label={column} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

export function FileStep({ resource: { requiredColumns, optionalColumns, keyDescription, tip } }) {
  return (
    <>
      <Card>
        <Tile icon={FileSpreadsheet} tone="green" size="largeAvatar" />
        <AppText variant="header" role="heading">
          Start from a spreadsheet
        </AppText>
        <AppText color="textSecondary">
          Save it as CSV, up to 10 MB and 50,000 rows. You check the columns and see a preview
          before anything changes.
        </AppText>
      </Card>
      <FormSection title="Columns">
        {renderColumns('Needed for new rows', requiredColumns, 'blue')}
        {optionalColumns.length > 0 && renderColumns('Optional', optionalColumns, 'grey')}
        <AppText variant="secondary">
          Your headings can differ, and you can fill in a value that all rows share. {tip}
        </AppText>
        <AppText variant="secondary">
          Rows are matched by {keyDescription}, so importing a file twice adds nothing.
        </AppText>
      </FormSection>
    </>
  );
}
