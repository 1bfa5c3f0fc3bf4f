import { useLocalSearchParams } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useFlightQuery } from '@/state/flights/useFlightQuery';
import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { Button } from '@/ui/common/Button';
import { Screen } from '@/ui/common/Screen';
import { ScreenHeader } from '@/ui/common/ScreenHeader';
import { TextField } from '@/ui/common/TextField';

import { FlightResult } from './FlightResult';
import { NavigationDisclaimer } from './NavigationDisclaimer';
import { RecentFlights } from './RecentFlights';

const MAX_TEXT_LENGTH = 32;

export function FlightSearchScreen(): ReactNode {
  const { ident: initialIdent = '' } = useLocalSearchParams<{ ident?: string }>();
  const [text, setText] = useState(initialIdent);
  const [ident, setIdent] = useState(initialIdent);
  const query = useFlightQuery(ident);
  const { trackedIdent, stopTracking } = useFlightTracking();
  const isInvalid = query.errorCode === 'invalid_ident';
  const hasResult = ident !== '' && !isInvalid;
  const isEdited = text !== ident;

  const searchFlight = (newText: string): void => {
    const newIdent = newText.trim().toUpperCase();
    setText(newIdent);
    setIdent(newIdent);
    Keyboard.dismiss();
  };

  const handleTextChange = (newText: string): void => {
    setText(newText);
    if (newText === '') setIdent('');
  };

  return (
    <Screen onRefresh={async () => hasResult && query.refetch()}>
      <ScreenHeader title="Flight search" />
      <TextField
        label="Flight number or callsign"
        icon={MagnifyingGlassIcon}
        placeholder="Such as UA90"
        value={text}
        errorMessage={isInvalid && !isEdited ? 'Enter the airline code and number, such as UA90 or UAL90.' : undefined}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus={initialIdent === ''}
        autoCapitalize="characters"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        onChangeText={handleTextChange}
        onSubmitEditing={() => searchFlight(text)}
      />
      {isEdited && <Button label="Find flight" onPress={() => searchFlight(text)} />}
      {hasResult ? <FlightResult ident={ident} query={query} /> : <RecentFlights onSelect={searchFlight} />}
      {trackedIdent !== '' && <Button label={`Stop tracking ${trackedIdent}`} variant="plain" onPress={stopTracking} />}
      {query.data && <NavigationDisclaimer />}
    </Screen>
  );
}
