import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { buildDashArray, DASH_PERIOD } from '@/core/winds/dashes';
import { useIsScreenActive } from '@/state/activity';
import { useMapComponents } from '@/state/services';
import { useTheme } from '@/theme';
import { MAP_LEVELS } from '@/ui/map/style/levels';

import { buildSpeedStops, type WindLevel } from './levels';

const PHASE_DURATION_MS = 50;
// The dashes share their head, so together they look like a particle with a fading tail.
const DASHES = [
  { length: 16, opacity: 0.25 },
  { length: 8, opacity: 0.4 },
  { length: 3, opacity: 0.9 },
];
// The still picture under reduced motion shows each particle whole.
const INITIAL_PHASE = 16;

function useDashPhase(isVisible: boolean): number {
  const [phase, setPhase] = useState(INITIAL_PHASE);
  const isMotionReduced = useReducedMotion();
  const isAnimating = useIsScreenActive() && isVisible && !isMotionReduced;
  useEffect(() => {
    if (!isAnimating) return;
    const timer = setInterval(() => setPhase((previousPhase) => (previousPhase + 1) % DASH_PERIOD), PHASE_DURATION_MS);
    return () => clearInterval(timer);
  }, [isAnimating]);
  return phase;
}

interface ParticleLayersProps {
  level: WindLevel;
  opacity: number;
  /** Set by the parent source. */
  source?: string;
}

/** Owns the animation timer, so that a tick renders these layers but not their source. */
export function ParticleLayers({ level, opacity, source }: ParticleLayersProps): ReactNode {
  const { Layer } = useMapComponents();
  const phase = useDashPhase(opacity > 0);
  const stops = buildSpeedStops(level, useTheme().scheme).flatMap(({ value, color }) => [value, color]);
  const color: ExpressionSpecification = ['interpolate', ['linear'], ['get', 'speedKmh'], ...stops];

  return DASHES.map((dash) => (
    <Layer
      key={dash.length}
      id={`winds-dash-${dash.length}`}
      type="line"
      source={source}
      beforeId={MAP_LEVELS.winds}
      paint={{
        'line-color': color,
        'line-width': ['get', 'lineWidth'],
        'line-opacity': dash.opacity * opacity,
        'line-dasharray': buildDashArray(dash.length, phase),
        'line-dasharray-transition': { duration: 0, delay: 0 },
      }}
    />
  ));
}
