import type { Icon } from 'phosphor-react-native';
import type { ComponentType } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';

export interface MapContentProps {
  /** 0 to 1. */
  opacity: number;
}

export interface FeatureDetailProps {
  featureId: string;
}

/** One map layer. Its components are mounted only while it is on, so a layer that is off makes no requests. */
export interface LayerDefinition {
  id: string;
  title: string;
  /** The subtitle in the Layers sheet while the layer is off. */
  description: string;
  icon: Icon;
  color: string;
  isEnabledByDefault?: boolean;
  defaultOpacity?: number;
  /** MapLibre sources and layers. */
  MapContent: ComponentType<MapContentProps>;
  /** Returns the text of the subtitle while the layer is on, including the data's age. */
  Status: ComponentType;
  /** `MapNotice`s about old data, failure or coverage. */
  Notices: ComponentType;
  Legend: ComponentType;
  /** Shown in the Layers sheet below the opacity slider. */
  Controls?: ComponentType;
  /** The sheet's body for a tapped feature that has `FeatureReference` properties. */
  FeatureDetail?: ComponentType<FeatureDetailProps>;
  /** The sheet's body for a tap that hits no feature, in a layer that has a value everywhere. */
  PointDetail?: ComponentType<{ coordinates: Coordinates }>;
}
