import { useState, type ReactNode } from 'react';

import type { Place } from '@/core/api/generated';
import { parsePlaceName } from '@/core/places/placeName';
import { usePlaces } from '@/state/places/usePlaces';
import { Button } from '@/ui/common/Button';
import { Sheet } from '@/ui/common/Sheet';
import { TextField } from '@/ui/common/TextField';

interface RenamePlaceSheetProps {
  place: Place;
  isOpen: boolean;
  onClose(): void;
}

export function RenamePlaceSheet({ place, isOpen, onClose }: RenamePlaceSheetProps): ReactNode {
  const { renamePlace } = usePlaces();
  // Held outside the sheet's content, so that closing the sheet by accident keeps the typed text.
  const [draftName, setDraftName] = useState(place.name);
  const { name, errorMessage } = parsePlaceName(draftName);

  const saveName = (): void => {
    if (name === undefined) return;
    renamePlace(place.id, name);
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} title="Rename place" onClose={onClose}>
      <TextField
        label="Name"
        value={draftName}
        onChangeText={setDraftName}
        onSubmitEditing={saveName}
        errorMessage={errorMessage}
        autoCapitalize="words"
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Button label="Save" isDisabled={name === undefined} onPress={saveName} />
    </Sheet>
  );
}
