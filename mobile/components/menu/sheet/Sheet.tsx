import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows } from '@/constants/theme';

const MAX_WIDTH = 520;
const GAP_ABOVE = 24;
const USUAL_FOOTER_HEIGHT = 77;
const SLIDE = { duration: 240 };

// The library takes the footer as a component, which would be remounted, losing focus, if it were made on each render.
const FooterContent = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(FooterContent)}</BottomSheetFooter>;
}

/** Lies over the top of the content. Anywhere else, a browser may take a pull down for a scroll. */
function Grip(): ReactElement {
  return (
    <View aria-hidden className="absolute inset-x-16 top-0 h-20 items-center pt-2 web:touch-none">
      <View className="h-[5px] w-10 rounded-full bg-mist" style={shadows.raised} />
    </View>
  );
}

export interface SheetHandle {
  /** Slides the sheet away, and then calls `onClosed`. */
  close: () => void;
}

interface SheetProps {
  ref: Ref<SheetHandle>;
  /** Pinned under the scrolling content. */
  footer: ReactNode;
  onClosed: () => void;
  children: ReactNode;
}

/** A sheet as tall as its content, which a pull down or a tap outside closes. It fills a `SheetFrame`. */
export function Sheet({ ref, footer, onClosed, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(USUAL_FOOTER_HEIGHT + insets.bottom);
  const close = (): void => sheet.current?.close();
  useImperativeHandle(ref, () => ({ close }));

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View
        aria-hidden
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
      />
      <FooterContent
        value={
          <View
            className="border-t border-line bg-white"
            style={{ paddingBottom: insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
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
          footerComponent={Footer}
          onClose={onClosed}
          style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }]}
        >
          <BottomSheetScrollView>
            {children}
            <Grip />
            {/* The library's own allowance for the footer is padding, whose changes a browser does not report. */}
            <View style={{ height: footerHeight }} />
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContent>
    </GestureHandlerRootView>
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
