import { View } from 'react-native';

import { useIsFirstFrame } from '../../context/FirstFrameContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppHeader } from './AppHeader';
import { ConnectionBanner } from './ConnectionBanner';
import { DetailSkeleton } from './DetailSkeleton';
import { Footer } from './Footer';
import { ScreenSkeleton } from './ScreenSkeleton';

/**
 * The frame of every screen. `query` is its main read, whose age the banner states. The first frame
 * has no actions, and shows `skeleton` in place of `children`, under a toolbar's outline if
 * `hasToolbar`.
 */
export function Screen({
  title,
  headerActions,
  query,
  footer,
  skeleton = <DetailSkeleton />,
  hasToolbar,
  isForm,
  isBlank,
  children,
}) {
  const styles = useStyles();
  const isFirstFrame = useIsFirstFrame();
  return (
    <View testID="screen" style={[styles.screen, isBlank && styles.blank]}>
      <AppHeader title={title} actions={!isFirstFrame && headerActions} isForm={isForm} />
      <ConnectionBanner query={query} />
      <View style={styles.body}>
        {isFirstFrame ? (
          <ScreenSkeleton hasToolbar={hasToolbar}>{skeleton}</ScreenSkeleton>
        ) : (
          children
        )}
      </View>
      {footer && !isFirstFrame && <Footer>{footer}</Footer>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  blank: { backgroundColor: colors.card },
  body: { flex: 1, overflow: 'hidden' },
}));
