import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { DividedList } from '@/ui/common/Card';
import { ListRow } from '@/ui/common/ListRow';
import { Sheet } from '@/ui/common/Sheet';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';
import type { MapPress } from '@/ui/map/mapPress';

import type { LayerDefinition } from './layerDefinition';
import { useEnabledLayers } from './useEnabledLayers';

// A tap on an earthquake swarm can hit hundreds of features.
const MAX_LISTED_FEATURES = 25;

interface FeatureSheetProps {
  press: MapPress | null;
  onChange(press: MapPress | null): void;
}

interface SheetContent {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

function buildSheetContent(
  { coordinates, features }: MapPress,
  layers: LayerDefinition[],
  onSelect: (press: MapPress) => void,
): SheetContent | null {
  const findLayer = (layerId: string): LayerDefinition | undefined => layers.find(({ id }) => id === layerId);
  const [firstFeature] = features;

  if (!firstFeature) {
    const layer = layers.find(({ PointDetail }) => PointDetail);
    return layer?.PointDetail
      ? { title: layer.title, children: <layer.PointDetail coordinates={coordinates} /> }
      : null;
  }

  if (features.length === 1) {
    const { layerId, featureId, title, subtitle } = firstFeature;
    const FeatureDetail = findLayer(layerId)?.FeatureDetail;
    return FeatureDetail ? { title, subtitle, children: <FeatureDetail featureId={featureId} /> } : null;
  }

  const rows = features
    .slice(0, MAX_LISTED_FEATURES)
    .map((feature) => (
      <ListRow
        key={`${feature.layerId}/${feature.featureId}`}
        title={feature.title}
        subtitle={feature.subtitle}
        icon={findLayer(feature.layerId)?.icon}
        iconColor={findLayer(feature.layerId)?.color}
        onPress={() => onSelect({ coordinates, features: [feature] })}
      />
    ));
  return {
    title: `${features.length} items here`,
    subtitle: features.length > rows.length ? 'Zoom in to see them all' : undefined,
    children: (
      <View>
        <DividedList>{rows}</DividedList>
      </View>
    ),
  };
}

/** The details of a tapped feature, or a list when several overlap. */
export function FeatureSheet({ press, onChange }: FeatureSheetProps): ReactNode {
  const layers = useEnabledLayers();
  const displayedPress = useLastPresentValue(press);
  const content = displayedPress && buildSheetContent(displayedPress, layers, onChange);

  // A tap on nothing must not open a sheet later, when a layer with a value everywhere is switched on.
  const hasContent = content !== null;
  useEffect(() => {
    if (press && !hasContent) onChange(null);
  }, [press, hasContent, onChange]);

  return content && <Sheet {...content} isOpen={press !== null} onClose={() => onChange(null)} />;
}
