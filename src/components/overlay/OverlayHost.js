import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayContext } from '../../context/OverlayContext';
import { Layer } from './Layer';

/** Renders each Overlay of `children` above them. */
export function OverlayHost({ children }) {
  const overlayState = useState([]);
  const [overlayIds] = overlayState;

  return (
    <OverlayContext value={overlayState}>
      <Portal.Host>
        <Layer isCovered={overlayIds.length > 0} style={styles.content}>
          {children}
        </Layer>
      </Portal.Host>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
