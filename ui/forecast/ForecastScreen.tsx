import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState, type ReactNode } from 'react';

import { useLocalForecast } from '@/state/forecast/useLocalForecast';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useSelectedLocation, type SelectedLocation } from '@/state/location/selectedLocation';
import { useSelectedPlace } from '@/state/location/useSelectedPlace';
import { useWarningsOutageNotice } from '@/ui/alerts/useWarningsOutageNotice';
import { WarningBanner } from '@/ui/alerts/WarningBanner';
import { Card } from '@/ui/common/Card';
import { EmptyState } from '@/ui/common/EmptyState';
import { Notice } from '@/ui/common/Notice';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { LocationSwitcherSheet } from '@/ui/places/LocationSwitcherSheet';

import { DailyCard } from './DailyCard';
import { ForecastHeader } from './ForecastHeader';
import { ForecastSkeleton } from './ForecastSkeleton';
import { HourlyCard } from './HourlyCard';
import { NextHourCard } from './NextHourCard';

interface ContentProps {
  onChooseLocation(): void;
}

function MissingLocation({ onChooseLocation }: ContentProps): ReactNode {
  const { status } = useDeviceLocation();
  return (
    <Screen>
      <ScreenHeader title="Forecast" />
      <EmptyState
        icon={MapPinIcon}
        title={status === 'locating' ? 'Finding your location…' : 'No location yet'}
        message="Choose a place to see its next hour, 48 hours and 10 days."
        action={{ label: 'Choose location', onPress: onChooseLocation }}
      />
    </Screen>
  );
}

function LocationForecast({ location, onChooseLocation }: ContentProps & { location: SelectedLocation }): ReactNode {
  const { nextHour, forecast, errorCode, staleNote, refetch: refetchForecast } = useLocalForecast(location);
  const warningsNotice = useWarningsOutageNotice(useSelectedPlace());
  const message = [staleNote, warningsNotice?.message].filter(Boolean).join(' ');
  const refetch = (): Promise<unknown> => Promise.all([refetchForecast(), warningsNotice?.refetch()]);
  const retryAction = { label: 'Try again', onPress: refetch };
  const hasFailed = !forecast && errorCode !== undefined;
  return (
    <Screen onRefresh={refetch}>
      <ForecastHeader
        location={location}
        current={forecast?.current}
        isLoading={!forecast && !errorCode}
        onChooseLocation={onChooseLocation}
      />
      <WarningBanner />
      {message !== '' && <Notice tone="caution" message={message} action={hasFailed ? undefined : retryAction} />}
      <NextHourCard nextHour={nextHour} onRetry={errorCode ? undefined : refetch} />
      {forecast ? (
        <>
          <HourlyCard forecast={forecast} />
          <DailyCard forecast={forecast} />
        </>
      ) : hasFailed ? (
        <Card>
          <EmptyState
            icon={CloudSlashIcon}
            title="Couldn’t load the forecast"
            message={errorCode === 'unreachable' ? 'Check your connection.' : 'It isn’t available right now.'}
            action={retryAction}
          />
        </Card>
      ) : (
        <ForecastSkeleton />
      )}
    </Screen>
  );
}

export function ForecastScreen(): ReactNode {
  const { location } = useSelectedLocation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const openSwitcher = (): void => setIsSwitcherOpen(true);
  return (
    <>
      {location ? (
        <LocationForecast location={location} onChooseLocation={openSwitcher} />
      ) : (
        <MissingLocation onChooseLocation={openSwitcher} />
      )}
      <LocationSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}
