import type { Icon } from 'phosphor-react-native';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { PulseIcon } from 'phosphor-react-native/src/icons/Pulse';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import type { AlertEvent } from '@/core/api/generated';
import { ICON_COLORS } from '@/theme/iconColors';

type AlertKind = AlertEvent['kind'];

export const ICON_PROPS_BY_KIND: Record<AlertKind, { icon: Icon; iconColor?: string }> = {
  severe: { icon: WarningIcon, iconColor: ICON_COLORS.red },
  rain: { icon: CloudRainIcon },
  tropical: { icon: HurricaneIcon, iconColor: ICON_COLORS.purple },
  quake: { icon: PulseIcon, iconColor: ICON_COLORS.amber },
  test: { icon: BellRingingIcon, iconColor: ICON_COLORS.teal },
};

export const MAP_VIEW_BY_KIND = {
  severe: { layerId: 'warnings', zoom: 7.5 },
  rain: { layerId: 'radar', zoom: 7 },
  tropical: { layerId: 'storms', zoom: 4 },
  quake: { layerId: 'quakes', zoom: 6 },
  test: null,
} satisfies Record<AlertKind, { layerId: string; zoom: number } | null>;
