import type { Condition } from '@/core/forecast/conditions';

export const ICON_VIEW_BOX = '0 0 32 32';

export const ICON_PALETTES = {
  light: {
    sun: '#F7B21B',
    moon: '#6F7FD8',
    cloud: '#AEBDD0',
    darkCloud: '#7D90AA',
    rain: '#1C9ED3',
    snow: '#6F9BE8',
    bolt: '#F58F17',
  },
  dark: {
    sun: '#FFC83D',
    moon: '#F1E2A4',
    cloud: '#D5DFEC',
    darkCloud: '#93A5BF',
    rain: '#4CC3F2',
    snow: '#FFFFFF',
    bolt: '#FFB53D',
  },
};

interface IconShape {
  path: string;
  color: keyof typeof ICON_PALETTES.light;
  strokeWidth?: number;
  transform?: string;
}

const SUN: IconShape = {
  path: 'M16 10.3a5.7 5.7 0 1 0 .01 0ZM16 3.5V6M16 26v2.5M3.5 16H6M26 16h2.5M7.2 7.2l1.7 1.7M23.1 23.1l1.7 1.7M7.2 24.8l1.7-1.7M23.1 8.9l1.7-1.7',
  color: 'sun',
  strokeWidth: 2,
};
const MOON: IconShape = {
  path: 'M13.5 6.2A10.2 10.2 0 1 0 25.8 18.5 9.2 9.2 0 0 1 13.5 6.2Z',
  color: 'moon',
  strokeWidth: 1,
};
const CLOUD: IconShape = { path: 'M8.5 25a6 6 0 0 1-.4-12A8.2 8.2 0 0 1 24 14a5.5 5.5 0 0 1 0 11Z', color: 'cloud' };
const RAISED_CLOUD: IconShape = { ...CLOUD, transform: 'translate(1 -3.5) scale(0.94)' };
const STORM_CLOUD: IconShape = { ...RAISED_CLOUD, color: 'darkCloud' };
const BOLT: IconShape = { path: 'M17.5 15.5l-5.5 8h3.8l-1.3 6.5 6-8.5h-4Z', color: 'bolt', strokeWidth: 1 };

function buildRain(length: number, ...xPositions: number[]): IconShape {
  const path = xPositions.map((x) => `M${x} 23.5l${-length / 3} ${length}`).join('');
  return { path, color: 'rain', strokeWidth: 2.2 };
}

function buildSnowflake(x: number, y: number): IconShape {
  const path = 'M0-2.8v5.6M-2.4-1.4l4.8 2.8M-2.4 1.4l4.8-2.8';
  return { path, color: 'snow', strokeWidth: 1.3, transform: `translate(${x} ${y})` };
}

/** Back to front. */
export function buildIconShapes(condition: Condition, isDaytime: boolean): IconShape[] {
  const sunOrMoon = isDaytime ? SUN : MOON;
  switch (condition) {
    case 'clear':
      return [sunOrMoon];
    case 'partly_cloudy':
      return [
        { ...sunOrMoon, transform: 'translate(6.5 -0.5) scale(0.82)' },
        { ...CLOUD, transform: 'translate(-0.5 8) scale(0.78)' },
      ];
    case 'mostly_cloudy':
      return [
        { ...sunOrMoon, transform: 'translate(12.5 0.8) scale(0.62)' },
        { ...CLOUD, transform: 'translate(-0.8 3) scale(0.94)' },
      ];
    case 'cloudy':
      return [
        { ...CLOUD, color: 'darkCloud', transform: 'translate(11.5 2.5) scale(0.66)' },
        { ...CLOUD, transform: 'translate(-1 3) scale(0.92)' },
      ];
    case 'light_rain':
      return [RAISED_CLOUD, buildRain(2.7, 13, 20)];
    case 'rain':
      return [RAISED_CLOUD, buildRain(4.5, 10.5, 16.7, 22.9)];
    case 'heavy_rain':
      return [STORM_CLOUD, buildRain(6.3, 9, 14.2, 19.4, 24.6)];
    case 'thunderstorm':
      return [STORM_CLOUD, buildRain(3.6, 8.5, 24.5), BOLT];
    case 'freezing_rain':
      return [STORM_CLOUD, buildRain(4.5, 9.2, 24.2), buildSnowflake(16, 26)];
    case 'snow':
      return [RAISED_CLOUD, buildSnowflake(8.5, 25), buildSnowflake(16, 27.5), buildSnowflake(23.5, 25)];
  }
}
