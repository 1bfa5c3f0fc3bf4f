import { TextInput } from 'react-native';

// The bottom sheet's text input calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
