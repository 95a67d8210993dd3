import { Fragment } from 'react';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { FormSection } from '../../components/form/FormSection';
import { ColumnFields } from './ColumnFields';
import { EXPORT_FIELD_NAMES } from './importOptions';

/** Groups the fields as the server matched them, so that none moves while the user edits. */
function groupFields({ fields, columnMapping, missingFields }) {
  const unmatchedFields = fields.filter(
    ({ name }) => !columnMapping[name] && !EXPORT_FIELD_NAMES.includes(name),
  );
  const groups = [
    {
      title: 'Missing from the file',
      description: 'New rows need these. Choose a column, or give one value for all of them.',
      fields: unmatchedFields.filter(({ name }) => missingFields.includes(name)),
    },
    { title: 'Matched columns', fields: fields.filter(({ name }) => columnMapping[name]) },
    {
      title: 'Optional',
      description: 'Without a column, existing records keep what they have.',
      fields: unmatchedFields.filter(({ name }) => !missingFields.includes(name)),
    },
  ];
  return groups.filter((group) => group.fields.length > 0);
}

export function ColumnsStep({ form, layout }) {
  return groupFields(layout).map(({ title, description, fields }) => (
    <FormSection key={title} title={title}>
      {description && <AppText variant="secondary">{description}</AppText>}
      {fields.map((field, index) => (
        <Fragment key={field.name}>
          {description && index > 0 && <Divider />}
          <ColumnFields form={form} field={field} layout={layout} />
        </Fragment>
      ))}
    </FormSection>
  ));
}
