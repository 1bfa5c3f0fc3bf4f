import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Icon } from 'phosphor-react-native';
import { use, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { buildTextStyle, createStyleHook, RADIUS, useTheme } from '@/theme';

import { AppText } from './AppText';
import { IsInsideSheetContext } from './Sheet';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: Icon;
  errorMessage?: string;
}

export function TextField({ label, icon: FieldIcon, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme, fontScale } = useTheme();
  // A sheet rises above the keyboard only for its own input component.
  const isInsideSheet = use(IsInsideSheetContext);
  const Input = isInsideSheet ? BottomSheetTextInput : TextInput;
  // A line height moves the text off centre in an iOS input.
  const { fontFamily, fontSize } = buildTextStyle('row', fontScale);

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="sectionLabel" color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <View
        style={[styles.field, isInsideSheet && styles.insetField, errorMessage !== undefined && styles.invalidField]}
      >
        {FieldIcon && <FieldIcon size={20} color={colors.secondaryText} />}
        <Input
          {...inputProps}
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.control}
          style={[styles.input, { fontFamily, fontSize }]}
        />
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger" style={styles.text}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: 8 },
  text: { paddingHorizontal: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.inset,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  insetField: { backgroundColor: colors.inset },
  invalidField: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 8,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
