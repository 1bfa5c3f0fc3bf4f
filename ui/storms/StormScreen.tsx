import { useLocalSearchParams } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findActiveStorm, isStormListComplete } from '@/core/storms/activeStorms';
import { useStormsQuery } from '@/state/storms/stormQueries';
import { useNow } from '@/state/useNow';
import { RADIUS } from '@/theme';
import { EmptyState } from '@/ui/common/EmptyState';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { Skeleton } from '@/ui/common/Skeleton';
import { navigateBack } from '@/ui/navigation/navigateBack';

import { StormDetail } from './StormDetail';
import { STORM_MAP_HEIGHT } from './StormMap';

function MissingStorm(): ReactNode {
  const { data, errorCode, refetch } = useStormsQuery();
  const now = useNow();
  const [hasReloaded, setHasReloaded] = useState(false);

  // An alert can name a storm that formed after the list was cached.
  useEffect(() => {
    void refetch().then(() => setHasReloaded(true));
  }, [refetch]);

  if (!errorCode && (!data || !hasReloaded)) {
    return (
      <View accessible aria-busy aria-label="Loading the storm" style={styles.skeletons}>
        <Skeleton height={172} borderRadius={RADIUS.card} />
        <Skeleton height={STORM_MAP_HEIGHT} borderRadius={RADIUS.card} />
        <Skeleton height={126} borderRadius={RADIUS.card} />
      </View>
    );
  }
  if (data && !errorCode && isStormListComplete(data, now)) {
    return (
      <EmptyState
        icon={HurricaneIcon}
        title="This storm is no longer active"
        message="Its advisories have ended. What remains of it can still bring heavy rain, so check your local warnings."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudSlashIcon}
      title="Couldn’t load this storm"
      message="It may still be active. Check your connection and try again."
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}

export function StormScreen(): ReactNode {
  const { stormId } = useLocalSearchParams<{ stormId: string }>();
  const storm = findActiveStorm(useStormsQuery().data, stormId, useNow());
  if (storm) return <StormDetail key={storm.id} storm={storm} />;
  return (
    <Screen>
      <ScreenHeader title="Storm" />
      <MissingStorm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: 12 },
});
