import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/common/Card';
import { Skeleton } from '@/ui/common/Skeleton';

export function ForecastSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the forecast" style={styles.stack}>
      <Card style={styles.stack}>
        <Skeleton width={80} height={14} />
        <View style={styles.hours}>
          {Array.from({ length: 8 }, (_, index) => (
            <Skeleton key={index} width={48} height={108} />
          ))}
        </View>
      </Card>
      <Card style={styles.stack}>
        <Skeleton width={80} height={14} />
        {Array.from({ length: 10 }, (_, index) => (
          <Skeleton key={index} height={36} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  hours: { flexDirection: 'row', gap: 6, overflow: 'hidden' },
});
