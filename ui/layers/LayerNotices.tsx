import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '@/theme';
import { AlertSetupNotice } from '@/ui/alerts/AlertSetupNotice';

import { useEnabledLayers } from './useEnabledLayers';

const NOTICE_GAP = 6;

/** The notices of the enabled layers and of alert setup. They scroll when they do not fit, as on a small phone. */
export function LayerNotices(): ReactNode {
  const layers = useEnabledLayers();
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - height > 1;

  return (
    <ScrollView
      persistentScrollbar
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
      style={[styles.list, !isOverflowing && styles.transparentToTouches]}
      contentContainerStyle={styles.content}
    >
      {layers.map(({ id, Notices }) => (
        <Notices key={id} />
      ))}
      <AlertSetupNotice />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins and the padding leave room for the notices' shadows, which a scroll view clips.
  list: { flexGrow: 0, marginHorizontal: -GUTTER, marginTop: -NOTICE_GAP },
  content: { gap: NOTICE_GAP, padding: GUTTER, paddingTop: NOTICE_GAP, pointerEvents: 'box-none' },
  transparentToTouches: { pointerEvents: 'box-none' },
});
