import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { SkeletonBlock } from '../SkeletonBlock';
import { Toolbar } from './Toolbar';

/** Lays out the skeleton `children` as a ScrollBody would, without the cost of a scroll view. */
export function ScreenSkeleton({ hasToolbar, children }) {
  return (
    <>
      {hasToolbar && (
        <Toolbar>
          <SkeletonBlock height={sizes.touchTarget} />
          <SkeletonBlock width="70%" height={sizes.chip} />
        </Toolbar>
      )}
      <View style={styles.content}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
