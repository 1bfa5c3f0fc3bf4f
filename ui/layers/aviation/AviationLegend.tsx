import type { ReactNode } from 'react';

import { useAirportsQuery } from '@/state/aviation/useAirportsQuery';
import { useFlightQuery } from '@/state/flights/useFlightQuery';
import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { FlightLegend } from '@/ui/flights/FlightLegend';
import { AreaSwatch, LegendItems } from '@/ui/layers/common/LegendItems';

import { CATEGORY_SYMBOLS, HAZARD_SYMBOLS } from './symbols';

const HAZARD_ITEMS = Object.values(HAZARD_SYMBOLS).map(({ label, color }) => ({
  label,
  symbol: <AreaSwatch color={color} />,
}));

const CATEGORY_ITEMS = Object.entries(CATEGORY_SYMBOLS).map(([category, { icon: CategoryIcon, color }]) => ({
  label: category,
  symbol: <CategoryIcon size={14} weight={category === 'Unknown' ? 'bold' : 'fill'} color={color} />,
}));

export function AviationLegend(): ReactNode {
  const { colors } = useTheme();
  const { isZoomedIn } = useAirportsQuery();
  const { data: flight } = useFlightQuery(useFlightTracking().trackedIdent);
  const outlineItems = [
    { label: 'SIGMET', symbol: <AreaSwatch color={colors.secondaryText} /> },
    { label: 'AIRMET (lower 48 states)', symbol: <AreaSwatch color={colors.secondaryText} isDashed /> },
  ];
  return (
    <>
      <LegendItems items={[...outlineItems, ...HAZARD_ITEMS]} />
      {isZoomedIn ? (
        <LegendItems items={CATEGORY_ITEMS} />
      ) : (
        <AppText variant="axisLabel" color="secondaryText">
          Zoom in to see airports
        </AppText>
      )}
      {flight && <FlightLegend flight={flight} />}
    </>
  );
}
