import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '@/core/api/generated';
import type { SourceQuery } from '@/state/useSourceQuery';
import { RADIUS } from '@/theme';
import { EmptyState } from '@/ui/common/EmptyState';
import { Notice } from '@/ui/common/Notice';
import { Skeleton } from '@/ui/common/Skeleton';

import { FlightDetails } from './FlightDetails';

const SKELETON_HEIGHTS = [108, 428];

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  unreachable: 'Check your connection and try again.',
  rate_limited: 'Flight search is busy. Try again in a minute.',
};

export function FlightResult({ ident, query }: { ident: string; query: SourceQuery<Flight> }): ReactNode {
  const { data: flight, errorCode, refetch } = query;
  const isNotFound = errorCode === 'flight_not_found';
  const retryAction = { label: 'Try again', onPress: refetch };

  if (flight) {
    const cause = isNotFound ? 'This flight has landed or is out of range.' : 'Couldn’t update this flight.';
    return (
      <>
        {errorCode && <Notice tone="caution" message={`${cause} Showing its last position.`} action={retryAction} />}
        <FlightDetails key={flight.ident} flight={flight} />
      </>
    );
  }
  if (isNotFound) {
    return (
      <EmptyState
        icon={AirplaneTiltIcon}
        title={`${ident} not found`}
        message="Flights appear from shortly before takeoff until they land. Check the number, or try the operating airline’s number or the callsign."
      />
    );
  }
  if (errorCode) {
    return (
      <EmptyState
        icon={CloudSlashIcon}
        title="Couldn’t look up this flight"
        message={MESSAGE_BY_ERROR_CODE[errorCode] ?? 'Flight data is unavailable right now.'}
        action={retryAction}
      />
    );
  }
  return (
    <View accessible aria-busy aria-label={`Looking for ${ident}`} style={styles.skeleton}>
      {SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} borderRadius={RADIUS.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12 },
});
