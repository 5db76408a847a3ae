import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/theme';

const MAX_WIDTH = 520;
const GAP_ABOVE = 24;
const SLIDE = { duration: 240 };

// The library takes the footer as a component, which would be remounted, losing focus, if it were made on each render.
const FooterContent = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(FooterContent)}</BottomSheetFooter>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    />
  );
}

export interface SheetHandle {
  /** Slides the sheet away, and then calls `onClosed`. */
  close: () => void;
}

interface SheetProps {
  ref: Ref<SheetHandle>;
  label: string;
  /** Pinned under the scrolling content. */
  footer: ReactNode;
  onClosed: () => void;
  children: ReactNode;
}

/** A sheet as tall as its content. The modal around it holds focus, and answers Escape and Android's back button. */
export function Sheet({ ref, label, footer, onClosed, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const close = (): void => sheet.current?.close();
  useImperativeHandle(ref, () => ({ close }));

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClosed}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        {/* Takes the first focus: a browser would scroll to a control that is still below the screen. */}
        <View tabIndex={-1} className="flex-1 web:outline-none">
          <FooterContent
            value={
              <View className="border-t border-line bg-white" style={{ paddingBottom: insets.bottom }}>
                {footer}
              </View>
            }
          >
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              enablePanDownToClose
              enableOverDrag={false}
              animationConfigs={SLIDE}
              maxDynamicContentSize={height - insets.top - GAP_ABOVE}
              handleComponent={null}
              backgroundComponent={null}
              backdropComponent={Backdrop}
              footerComponent={Footer}
              onClose={onClosed}
              style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }]}
            >
              <BottomSheetScrollView enableFooterMarginAdjustment>{children}</BottomSheetScrollView>
            </BottomSheet>
          </FooterContent>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    backgroundColor: colors.white,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
