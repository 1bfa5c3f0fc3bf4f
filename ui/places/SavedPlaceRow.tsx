import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/api/generated';
import { roundCoordinates } from '@/core/geo/coordinates';
import { describePlaceLocation } from '@/core/places/places';
import { NEAREST_TOWN_SOURCE } from '@/core/places/sources';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useAlertPlace, usePlaces } from '@/state/places/usePlaces';
import { useShowToast } from '@/state/toast';
import { useSourceQuery } from '@/state/useSourceQuery';
import { useTheme } from '@/theme';
import { ConfirmSheet } from '@/ui/common/ConfirmSheet';
import { IconButton } from '@/ui/common/IconButton';
import { ListRow } from '@/ui/common/ListRow';

import { PLACE_ICON_PROPS } from './placeIcon';
import { RenamePlaceSheet } from './RenamePlaceSheet';

const FALLBACK_TEXT = {
  confirmation: 'This is your alert location. Alerts will follow your current location instead.',
  result: 'Alerts now follow your current location.',
};
const NO_FALLBACK_TEXT = {
  confirmation: 'This is your alert location. Location is off, so you’ll need to choose another place for alerts.',
  result: 'Choose another place for alerts, or allow location.',
};

export function SavedPlaceRow({ place }: { place: Place }): ReactNode {
  const { isLargeText } = useTheme();
  const { deletePlace } = usePlaces();
  const { data: nearestTown } = useSourceQuery(NEAREST_TOWN_SOURCE, roundCoordinates(place));
  const isAlertPlace = useAlertPlace()?.id === place.id;
  const alertPlaceText = useDeviceLocation().status === 'denied' ? NO_FALLBACK_TEXT : FALLBACK_TEXT;
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const confirmDeletion = (): void => {
    deletePlace(place.id);
    if (isAlertPlace) showToast(alertPlaceText.result);
  };

  return (
    <>
      <ListRow
        {...PLACE_ICON_PROPS}
        isIconFilled
        title={place.name}
        subtitle={describePlaceLocation(place, nearestTown)}
        trailing={
          <View style={!isLargeText && styles.actionRow}>
            <IconButton label={`Rename ${place.name}`} icon={PencilSimpleIcon} onPress={() => setOpenSheet('rename')} />
            <IconButton label={`Delete ${place.name}`} icon={TrashIcon} onPress={() => setOpenSheet('delete')} />
          </View>
        }
      />
      <RenamePlaceSheet place={place} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={`Delete ${place.name}?`}
        message={isAlertPlace ? alertPlaceText.confirmation : 'You can add it again at any time.'}
        confirmLabel="Delete place"
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actionRow: { flexDirection: 'row', marginRight: -8 },
});
