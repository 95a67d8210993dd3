import { use, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayContext } from '../../context/OverlayContext';
import { Layer } from './Layer';

/** A full-screen portal that hides the screens and earlier overlays from screen readers. */
export function Overlay(props) {
  const id = useId();
  const [overlayIds, setOverlayIds] = use(OverlayContext);
  const isCovered = overlayIds.slice(0, -1).includes(id);

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Layer isCovered={isCovered} style={StyleSheet.absoluteFill} {...props} />
    </Portal>
  );
}
