import { QueryFallback } from '../QueryFallback';
import { DetailSkeleton } from './DetailSkeleton';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** A scrolling screen of one read. `children(data)` renders once `query` has data. */
export function DetailScreen({ query, skeleton = <DetailSkeleton />, children, ...screenProps }) {
  return (
    <Screen query={query} skeleton={skeleton} {...screenProps}>
      <ScrollBody>
        {query.data ? children(query.data) : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollBody>
    </Screen>
  );
}
