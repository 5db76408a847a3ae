import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { signOut } from '@/lib/accounts/session';

interface SignOutButtonProps {
  /** What stops on this device. */
  message: string;
  /** Work that signing out now would lose. */
  warning?: string;
  onDark?: boolean;
}

export function SignOutButton({ message, warning, onDark = false }: SignOutButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon={LogOut} label="Sign out" variant={onDark ? 'veil' : 'white'} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Sign out?"
        message={message}
        cancelLabel="Stay"
        confirmLabel={warning ? 'Sign out anyway' : 'Yes, sign out'}
        variant="danger"
        onConfirm={() => void signOut()}
        onClose={() => setAsking(false)}
      >
        {warning ? <Banner tone="danger" message={warning} /> : null}
      </ConfirmDialog>
    </>
  );
}
