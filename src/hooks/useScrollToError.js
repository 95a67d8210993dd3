import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { sizes } from '../constants/theme';

const measureOffset = (view, ancestor) =>
  new Promise((resolve) => view.measureLayout(ancestor, (_, y) => resolve(y)));

/** Scrolls to the topmost rejected field. Attach the refs to the scroll view and its content. */
export function useScrollToError({ fields, rejection }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const views = rejection?.fieldNames.map((name) => fields.get(name)?.viewRef.current);
    if (!views?.length || !views.every(Boolean)) return;
    Keyboard.dismiss();
    Promise.all(views.map((view) => measureOffset(view, contentRef.current))).then((offsets) =>
      scrollRef.current?.scrollTo({
        y: Math.max(Math.min(...offsets) - sizes.headingClearance, 0),
      }),
    );
  }, [fields, rejection]);

  return { scrollRef, contentRef };
}
