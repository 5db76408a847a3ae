import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

/** Shows its content while open, and reports closing as the real sheet does. */
function Sheet({ ref, startsOpen, children, footerComponent: Footer, onChange, onClose, onDismiss }: any) {
  const [isOpen, setOpen] = useState(startsOpen);
  useImperativeHandle(ref, () => {
    const open = () => {
      setOpen(true);
      onChange?.(0);
    };
    const close = () => {
      setOpen(false);
      onChange?.(-1);
      onClose?.();
      onDismiss?.();
    };
    return { present: open, expand: open, snapToIndex: open, close, forceClose: close, dismiss: close };
  });
  return isOpen ? (
    <View>
      {children}
      {Footer && <Footer />}
    </View>
  ) : null;
}

export default function BottomSheet({ index = 0, ...props }: any) {
  return <Sheet startsOpen={index >= 0} {...props} />;
}

export function BottomSheetModal(props: any) {
  return <Sheet startsOpen={false} {...props} />;
}

export const BottomSheetModalProvider = ({ children }: any) => children;
export const BottomSheetBackdrop = () => null;
export const BottomSheetView = View;
export const BottomSheetFooter = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
