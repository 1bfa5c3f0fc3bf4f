import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import type { ReactNode } from 'react';

import type { Flight } from '@/core/api/generated';
import { describeFiledRoute } from '@/core/flights/flight';
import { useTheme } from '@/theme';
import { ListRow } from '@/ui/common/ListRow';

export function FiledRouteRow({ flight }: { flight: Flight }): ReactNode {
  const { colors } = useTheme();
  const iconColor = flight.route ? colors.control : colors.secondaryText;
  return <ListRow {...describeFiledRoute(flight)} icon={PathIcon} iconColor={iconColor} />;
}
