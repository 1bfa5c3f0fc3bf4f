import type { Icon } from 'phosphor-react-native';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { PulseIcon } from 'phosphor-react-native/src/icons/Pulse';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import type { AlertEvent } from '@/core/api/generated';

type AlertKind = AlertEvent['kind'];

export const ICON_PROPS_BY_KIND: Record<AlertKind, { icon: Icon; iconColor?: string }> = {
  severe: { icon: WarningIcon, iconColor: '#E2554E' },
  rain: { icon: CloudRainIcon },
  tropical: { icon: HurricaneIcon, iconColor: '#A06BE0' },
  quake: { icon: PulseIcon, iconColor: '#C9820E' },
  test: { icon: BellRingingIcon, iconColor: '#1BA390' },
};

export const MAP_VIEW_BY_KIND = {
  severe: { layerId: 'warnings', zoom: 7.5 },
  rain: { layerId: 'radar', zoom: 7 },
  tropical: { layerId: 'storms', zoom: 4 },
  quake: { layerId: 'quakes', zoom: 6 },
  test: null,
} satisfies Record<AlertKind, { layerId: string; zoom: number } | null>;
