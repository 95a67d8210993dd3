import { spacing } from '../constants/theme';

/**
 * Returns the `onLayout` of a sheet's scroll view. The keyboard shrinks a tall sheet, and the
 * library does not scroll to the focused field. The refs are those of `useScrollToError`.
 */
export function useScrollToFocusedField({ fields }, { scrollRef, contentRef }) {
  return function scrollToFocusedField({ nativeEvent: { layout } }) {
    const field = [...fields.values()].find(({ inputRef }) => inputRef.current?.isFocused());
    field?.viewRef.current.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = y + height + spacing.lg - layout.height;
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  };
}
