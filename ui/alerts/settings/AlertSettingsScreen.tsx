import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isPermissionMissing, useNotificationPermission } from '@/state/alerts/permissions';
import { useAlertPrefs, useHasPendingEdits } from '@/state/alerts/useAlertPrefs';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useAlertPlace } from '@/state/places/usePlaces';
import { GUTTER } from '@/theme';
import { ICON_COLORS } from '@/theme/iconColors';
import { buildPermissionAction } from '@/ui/alerts/permissionAction';
import { ListCard } from '@/ui/common/Card';
import { FontScaleLimit } from '@/ui/common/FontScaleLimit';
import { ListRow } from '@/ui/common/ListRow';
import { Notice } from '@/ui/common/Notice';
import { ScreenFrame, useScreenScrollProps } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { SwitchRow } from '@/ui/common/SwitchRow';
import { useBottomClearance } from '@/ui/navigation/tabBarLayout';

import { QuakeSettings } from './QuakeSettings';
import { QuietHoursSettings } from './QuietHoursSettings';
import { RainSettings } from './RainSettings';
import { SevereSettings } from './SevereSettings';
import { TestAlertSection } from './TestAlertSection';
import { TropicalSettings } from './TropicalSettings';

const FOOTER_MAX_FONT_SCALE = 1.3;

/** Below the scrolling content, so that it shows wherever the edit was made and moves no row. */
function PendingEditsFooter(): ReactNode {
  return (
    <View style={[styles.footer, { marginBottom: useBottomClearance() }]}>
      <FontScaleLimit maxScale={FOOTER_MAX_FONT_SCALE}>
        <Notice tone="caution" icon={CloudArrowUpIcon} message="Changes will apply when you’re back online." />
      </FontScaleLimit>
    </View>
  );
}

function AlertLocationRow(): ReactNode {
  const alertPlace = useAlertPlace();
  const { status } = useDeviceLocation();
  return (
    <ListRow
      icon={MapPinIcon}
      iconColor={ICON_COLORS.teal}
      title="Alert location"
      subtitle={alertPlace?.name ?? (status === 'denied' ? 'Location is off. Choose a place.' : 'Current location')}
      onPress={() => router.push('/places')}
    />
  );
}

export function AlertSettingsScreen(): ReactNode {
  const editor = useAlertPrefs();
  const hasPendingEdits = useHasPendingEdits();
  const notificationPermission = useNotificationPermission();
  const { enabled } = editor.prefs;

  return (
    <ScreenFrame>
      <ScrollView {...useScreenScrollProps()}>
        <ScreenHeader title="Alert settings" />
        {enabled && isPermissionMissing(notificationPermission) && (
          <Notice
            tone="caution"
            message="Notifications are off for Rainsweep, so you’ll only see alerts inside the app."
            action={buildPermissionAction(notificationPermission, 'Allow notifications')}
          />
        )}
        <ListCard>
          <SwitchRow
            icon={BellIcon}
            title="Allow alerts"
            subtitle={!enabled && 'You won’t be alerted, even to severe weather'}
            isOn={enabled}
            onChange={(isOn) => editor.editPrefs({ enabled: isOn })}
          />
          {enabled && <AlertLocationRow />}
        </ListCard>
        {enabled && (
          <>
            <SevereSettings {...editor} />
            <RainSettings {...editor} />
            <TropicalSettings {...editor} />
            <QuakeSettings {...editor} />
            <QuietHoursSettings {...editor} />
            <TestAlertSection />
          </>
        )}
      </ScrollView>
      {hasPendingEdits && <PendingEditsFooter />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
