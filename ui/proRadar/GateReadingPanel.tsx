import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StationFrame } from '@/core/api/generated';
import { roundCoordinates } from '@/core/geo/coordinates';
import { describeReading } from '@/core/stations/readingText';
import { GATE_READING_SOURCE } from '@/core/stations/sources';
import { useLocale } from '@/state/locale';
import { useSourceQuery } from '@/state/useSourceQuery';
import { GUTTER } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FloatingPanel } from '@/ui/common/FloatingPanel';
import { IconButton } from '@/ui/common/IconButton';
import { Sheet } from '@/ui/common/Sheet';
import { Skeleton } from '@/ui/common/Skeleton';
import { WARNINGS_LAYER } from '@/ui/layers/warnings/layer';
import type { FeatureReference, MapPress } from '@/ui/map/mapPress';

// About 10 m.
const COORDINATE_DECIMAL_COUNT = 4;
const FAILURE_TEXT = { title: 'Couldn’t read this spot', detail: 'Tap the map to try again.' };

interface GateReadingPanelProps {
  press: MapPress;
  frame: StationFrame;
  onClose(): void;
}

export function GateReadingPanel({ press, frame, onClose }: GateReadingPanelProps): ReactNode {
  const locale = useLocale();
  const { data: reading, errorCode } = useSourceQuery(GATE_READING_SOURCE, {
    ...roundCoordinates(press.coordinates, COORDINATE_DECIMAL_COUNT),
    stationId: frame.stationId,
    frameId: frame.id,
  });
  const text = reading ? describeReading(reading, frame, locale) : errorCode && FAILURE_TEXT;
  const warning = press.features.find(({ layerId }) => layerId === WARNINGS_LAYER.id);

  return (
    <FloatingPanel style={styles.panel}>
      <View accessible aria-live="polite" style={styles.text}>
        {text ? (
          <>
            <AppText variant="row">{text.title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {text.detail}
            </AppText>
          </>
        ) : (
          <Skeleton width="70%" height={39} />
        )}
      </View>
      {warning && <WarningButton warning={warning} />}
      <IconButton label="Close reading" icon={XIcon} onPress={onClose} />
    </FloatingPanel>
  );
}

/** A tap on this map reads the radar, so the warning under the tap opens from here. */
function WarningButton({ warning: { featureId, title, subtitle } }: { warning: FeatureReference }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={title} icon={WarningIcon} background="selection" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} subtitle={subtitle} onClose={() => setIsOpen(false)}>
        {WARNINGS_LAYER.FeatureDetail && <WARNINGS_LAYER.FeatureDetail featureId={featureId} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 8 },
  text: { flex: 1 },
});
