import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { AppHeader } from './AppHeader';
import { ConnectionBanner } from './ConnectionBanner';
import { Footer } from './Footer';

/** The frame of every screen. `query` is its main read, whose age the banner states. */
export function Screen({ title, headerActions, query, footer, isForm, isBlank, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.screen, isBlank && styles.blank]}>
      <AppHeader title={title} actions={headerActions} isForm={isForm} />
      <ConnectionBanner query={query} />
      <View style={styles.body}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  blank: { backgroundColor: colors.card },
  body: { flex: 1, overflow: 'hidden' },
}));
