import type { User } from '@chicken-mutton/core';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { needsContactPhone } from '@/lib/checkout/form';
import { useAccountsOffered } from '@/lib/config';
import { initialsOf } from '@/lib/profile/initials';
import { DetailDialog } from './DetailDialog';

function Avatar({ initials }: { initials?: string }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-14 w-14 items-center justify-center rounded-card border border-brand-soft bg-brand-tint"
    >
      {initials ? (
        <Text variant="title" color="brand-strong" maxFontSizeMultiplier={1}>
          {initials}
        </Text>
      ) : (
        <Icon icon={UserRound} size={26} color="brand-strong" />
      )}
    </View>
  );
}

interface ContactProps {
  icon: Glyph;
  value: string | null;
  missing: string;
  children?: ReactNode;
}

function Contact({ icon, value, missing, children }: ContactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={icon} size={18} color="hint" />
      <Text color={value ? 'ink' : 'muted'} className="flex-1">
        {value ?? missing}
      </Text>
      {children}
    </View>
  );
}

export function IdentityCard({ user }: { user: User }): ReactElement {
  const [editing, setEditing] = useState<'name' | 'phone'>();
  const close = (): void => setEditing(undefined);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar initials={initialsOf(user.name)} />
        <Text variant="title" level={2} className="flex-1">
          {user.name}
        </Text>
        <IconButton icon={Pencil} label="Edit name" variant="filled" onPress={() => setEditing('name')} />
      </View>
      <Divider />
      <Contact icon={Smartphone} value={user.phone && `+91 ${user.phone}`} missing="No phone number">
        {needsContactPhone(user) && (
          <IconButton icon={Pencil} label="Edit phone" variant="filled" onPress={() => setEditing('phone')} />
        )}
      </Contact>
      <Contact icon={Mail} value={user.email} missing="No e-mail address" />
      <DetailDialog detail="name" visible={editing === 'name'} saved={user.name} onClose={close} />
      <DetailDialog detail="phone" visible={editing === 'phone'} saved={user.phone ?? ''} onClose={close} />
    </Card>
  );
}

export function GuestCard(): ReactElement {
  const accountsOffered = useAccountsOffered();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar />
        <View className="flex-1">
          <Text variant="title" level={2}>
            Guest
          </Text>
          <Text color="muted">
            {accountsOffered ? 'Sign in to save addresses and reorder in a tap.' : 'You need no account to order here.'}
          </Text>
        </View>
      </View>
      <Button
        label={accountsOffered ? 'Sign in' : 'Staff sign-in'}
        variant={accountsOffered ? 'primary' : 'secondary'}
        onPress={() => router.push('/sign-in')}
      />
    </Card>
  );
}
