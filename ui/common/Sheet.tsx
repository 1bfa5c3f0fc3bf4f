import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { createContext, useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, GUTTER, RADIUS } from '@/theme';

import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { useCountOpenSheet } from './SheetProvider';

// The part of the screen below the status bar that a full sheet leaves visible.
const TOP_CLEARANCE = 56;
// A word as long as "Thunderstorms" then fits beside the close button on the narrowest phone.
const MAX_TITLE_FONT_SCALE = 1.4;

export const IsInsideSheetContext = createContext(false);

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Called when the user closes the sheet, or another screen covers its own. */
  onClose(): void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.25}
      accessible={false}
      style={[props.style, useStyles().backdrop]}
    />
  );
}

// Screen readers announce the library's own background and handle as sliders.
function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background, { pointerEvents }]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** `children` render at the app's root, so they cannot read a context that a screen provides. */
export function Sheet({ isOpen, title, subtitle, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const isVisible = useIsFocused() && isOpen;
  useCountOpenSheet(isVisible);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isVisible) {
      // Dismissing a sheet that is not presented makes the library ignore the next `present`.
      if (isPresented.current) sheetRef.current?.dismiss();
      return;
    }
    isPresented.current = true;
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isVisible]);

  const handleDismiss = (): void => {
    isPresented.current = false;
    Keyboard.dismiss();
    if (isOpen) onClose();
  };

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      maxDynamicContentSize={height - insets.top - TOP_CLEARANCE}
      topInset={insets.top}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      // By default a screen reader treats the whole sheet as one element.
      accessible={false}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <FontScaleLimit maxScale={MAX_TITLE_FONT_SCALE}>
                <AppText role="heading" variant="headline">
                  {title}
                </AppText>
                {subtitle !== undefined && <AppText color="secondaryText">{subtitle}</AppText>}
              </FontScaleLimit>
            </View>
            <IconButton label="Close" icon={XIcon} background="inset" onPress={onClose} />
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: { backgroundColor: colors.card, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    margin: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlTrack,
  },
  content: { paddingHorizontal: GUTTER + 4, gap: 12 },
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1, justifyContent: 'center' },
}));
