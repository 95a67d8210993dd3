import { View } from 'react-native';

/**
 * A view that screen readers skip while `isCovered`. `accessibilityViewIsModal` cannot do this: it
 * is iOS only and hides only siblings, and Paper wraps each portal in a view of its own.
 */
export function Layer({ isCovered, ...props }) {
  return (
    <View
      // Otherwise a change of `isCovered` would reparent the native children.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}
