import { AVIATION_LAYER } from './aviation/layer';
import { FIRES_LAYER } from './fires/layer';
import { FRONTS_LAYER } from './fronts/layer';
import type { LayerDefinition } from './layerDefinition';
import { QUAKES_LAYER } from './quakes/layer';
import { RADAR_LAYER } from './radar/layer';
import { STORMS_LAYER } from './storms/layer';
import { WARNINGS_LAYER } from './warnings/layer';
import { WINDS_LAYER } from './winds/layer';

/** In the order of the Layers sheet. */
export const LAYERS: LayerDefinition[] = [
  RADAR_LAYER,
  WARNINGS_LAYER,
  WINDS_LAYER,
  FRONTS_LAYER,
  QUAKES_LAYER,
  STORMS_LAYER,
  AVIATION_LAYER,
  FIRES_LAYER,
];
