import { ActivityIndicator } from 'react-native-paper';

import { loadNextPage } from '../../hooks/usePagedQuery';
import { AppText } from '../AppText';
import { Button } from '../Button';

export function NextPageStatus({ query }) {
  if (!query.hasNextPage) return null;
  if (query.isPaused) {
    return (
      <AppText variant="secondary" align="center">
        Reconnect to load more.
      </AppText>
    );
  }
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" />;
  return <Button variant="text" label="Load more" onPress={() => loadNextPage(query)} />;
}
