import {
  createContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { findStepIndex, getStepDurationMs, STEP_DURATION_MS, type TimelineStep } from '@/core/radar/timeline';
import { useIsScreenActive } from '@/state/activity';
import { useRequiredContext } from '@/state/useRequiredContext';
import { useResetOnResume } from '@/state/useResetOnResume';
import { useSustainedFlag } from '@/state/useSustainedFlag';

import { useRadarLoop } from './radarLoop';

export interface RadarPlayback {
  step: TimelineStep | undefined;
  stepIndex: number;
  isPlaying: boolean;
  setIsPlaying(isPlaying: boolean): void;
  /** Pauses on `step`. */
  seekToStep(step: TimelineStep): void;
}

const RadarPlaybackContext = createContext<RadarPlayback | null>(null);

/** The position is a time, which stays valid while frames load. Null follows the latest frame. */
function getPosition(step: TimelineStep | undefined): number | null {
  return step && step.kind !== 'latest' ? step.time : null;
}

/** Separate from the loop's provider, so that a step renders only the components that read it. */
export function RadarPlaybackProvider({ children }: PropsWithChildren): ReactNode {
  const { steps } = useRadarLoop();
  const isScreenActive = useIsScreenActive();
  const isAutoplayEnabled = !useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(isAutoplayEnabled);
  const [position, setPosition] = useState<number | null>();
  const stepIndex = findStepIndex(steps, position ?? null);
  useResetOnResume(() => {
    setIsPlaying(isAutoplayEnabled);
    setPosition(undefined);
  });

  const hasLoop = steps.length > 1;
  const isAnimating = isPlaying && isScreenActive && hasLoop;
  // The map opens on the latest frame, whose hold would delay the first movement.
  const stepDurationMs = position === undefined ? STEP_DURATION_MS : getStepDurationMs(steps, stepIndex);
  const nextPosition = getPosition(steps[(stepIndex + 1) % steps.length]);
  const advanceStep = useEffectEvent(() => setPosition(nextPosition));
  useEffect(() => {
    if (!isAnimating) return;
    const timer = setInterval(() => advanceStep(), stepDurationMs);
    return () => clearInterval(timer);
  }, [isAnimating, stepDurationMs]);

  // When the second frame arrives after a step's duration, the first step is already due.
  const [hasLoopStarted, setHasLoopStarted] = useState(false);
  const isFirstStepDue = useSustainedFlag(steps.length > 0 && !hasLoopStarted, STEP_DURATION_MS);
  if (hasLoop && !hasLoopStarted) {
    setHasLoopStarted(true);
    if (isAnimating && isFirstStepDue) setPosition(nextPosition);
  }

  const step = steps[stepIndex];
  const playback = useMemo(() => {
    const seekToStep = (targetStep: TimelineStep): void => {
      setIsPlaying(false);
      setPosition(getPosition(targetStep));
    };
    return { step, stepIndex, isPlaying, setIsPlaying, seekToStep };
  }, [step, stepIndex, isPlaying]);
  return <RadarPlaybackContext value={playback}>{children}</RadarPlaybackContext>;
}

export function useRadarPlayback(): RadarPlayback {
  return useRequiredContext(RadarPlaybackContext);
}
