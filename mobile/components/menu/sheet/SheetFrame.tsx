import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';

interface SheetFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen, holds focus, and answers Escape and Android's back button. It needs none of the sheet's code. */
export function SheetFrame({ label, onClose, children }: SheetFrameProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {/* Takes the first focus: a browser would scroll to a control that is still below the screen. */}
      <View tabIndex={-1} className="flex-1 bg-scrim web:outline-none">
        {children}
      </View>
    </Modal>
  );
}
