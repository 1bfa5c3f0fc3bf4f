import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AviationAdvisory } from '@/core/api/generated';
import { formatAltitudeRange, formatUtcTime, formatValidity, getHazardGroup } from '@/core/aviation/advisories';
import { useNow } from '@/state/useNow';
import { ListRow } from '@/ui/common/ListRow';
import { StatGrid } from '@/ui/common/StatGrid';

import { RawText } from './RawText';
import { HAZARD_SYMBOLS } from './symbols';

export function AdvisoryDetail({ advisory }: { advisory: AviationAdvisory }): ReactNode {
  const now = useNow();
  return (
    <>
      <View style={styles.summary}>
        <ListRow
          title={formatValidity(advisory, now)}
          subtitle={advisory.region}
          icon={WarningIcon}
          iconColor={HAZARD_SYMBOLS[getHazardGroup(advisory)].color}
          isIconFilled
        />
        <StatGrid stats={[{ label: 'Altitudes', value: formatAltitudeRange(advisory) }]} />
        <StatGrid
          stats={[
            { label: 'Valid from (UTC)', value: formatUtcTime(advisory.validFrom) },
            { label: 'Valid until (UTC)', value: formatUtcTime(advisory.validTo) },
          ]}
        />
      </View>
      {advisory.rawText ? (
        <RawText title={advisory.type === 'SIGMET' ? 'Raw text' : 'Due to'} text={advisory.rawText} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
});
