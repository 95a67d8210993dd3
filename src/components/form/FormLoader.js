import { useState } from 'react';

import { sizes } from '../../constants/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Card } from '../Card';
import { Column } from '../Column';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../screen/Screen';
import { ScrollBody } from '../screen/ScrollBody';
import { SkeletonBlock } from '../SkeletonBlock';

const skeleton = (
  <Card gap="xl" accessible role="progressbar" aria-label="Loading">
    {['30%', '20%', '35%', '25%'].map((width) => (
      <Column key={width} gap="sm">
        <SkeletonBlock width={width} />
        <SkeletonBlock height={sizes.control} />
      </Column>
    ))}
  </Card>
);

/**
 * Renders `children(record)` once `request` has been read, or at once without a `request`.
 * A stale cached record is refetched first, so that the form does not open into a conflict.
 */
export function FormLoader({ title, request, children }) {
  const [record, setRecord] = useState();
  const query = useApiQuery(!record && request);
  if (!record && query.data && !query.isFetching) setRecord(query.data);

  if (record || !request) return children(record);
  return (
    <Screen title={title} isForm>
      <ScrollBody>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollBody>
    </Screen>
  );
}
