import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps, type ViewProps } from 'react-native';

const CLEARANCE = 8;

/** Where a field leaves itself, label and error included, for as long as it has the focus. */
export const FocusedField = createContext<RefObject<View | null> | null>(null);

interface FormScrollProps extends ScrollViewProps {
  content: ViewProps;
}

/** A scrolling area that keeps the focused field in view when a notice or the keyboard takes some of its height. */
export function FormScroll({ content, children, ...props }: FormScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const focused = useRef<View>(null);
  const seen = useRef({ offset: 0, height: 0 });

  function keepFieldInView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { offset, height: before } = seen.current;
    seen.current.height = layout.height;
    if (!page.current) return;
    focused.current?.measureLayout(page.current, (_left, top, _width, height) => {
      const needed = Math.min(top, top + height + CLEARANCE - layout.height);
      // A field that the user has scrolled away from stays where it is.
      if (needed > offset && top < offset + before) scroller.current?.scrollTo({ y: needed, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (seen.current.offset = nativeEvent.contentOffset.y)}
      onLayout={keepFieldInView}
      {...props}
    >
      <View ref={page} collapsable={false} {...content}>
        <FocusedField value={focused}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}
