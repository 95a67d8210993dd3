import { useState } from 'react';

import { useIsFirstFrame } from '../../context/FirstFrameContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../screen/Screen';
import { ScrollBody } from '../screen/ScrollBody';
import { FormSkeleton } from './FormSkeleton';

/**
 * Renders `children(record)` once `request` has been read, or at once without a `request`.
 * A stale cached record is refetched first, so that the form does not open into a conflict.
 */
export function FormLoader({ title, request, children }) {
  const [record, setRecord] = useState();
  const isFirstFrame = useIsFirstFrame();
  const query = useApiQuery(!record && request);
  if (!isFirstFrame && !record && query.data && !query.isFetching) setRecord(query.data);

  if (record || !request) return children(record);
  return (
    <Screen title={title} skeleton={<FormSkeleton />} isForm>
      <ScrollBody>
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}
