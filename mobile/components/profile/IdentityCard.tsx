import type { User } from '@chicken-mutton/core';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAccountsOffered } from '@/lib/config';
import { initialsOf } from '@/lib/profile/initials';
import { NameDialog } from './NameDialog';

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

function Contact({ icon, value, missing }: { icon: Glyph; value: string | null; missing: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={icon} size={18} color="hint" />
      <Text color={value ? 'ink' : 'muted'} className="flex-1">
        {value ?? missing}
      </Text>
    </View>
  );
}

export function IdentityCard({ user }: { user: User }): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar initials={initialsOf(user.name)} />
        <Text variant="title" level={2} className="flex-1">
          {user.name}
        </Text>
        <IconButton icon={Pencil} label="Edit name" variant="filled" onPress={() => setEditing(true)} />
      </View>
      <Divider />
      <Contact icon={Smartphone} value={user.phone && `+91 ${user.phone}`} missing="No phone number" />
      <Contact icon={Mail} value={user.email} missing="No e-mail address" />
      <NameDialog visible={editing} name={user.name} onClose={() => setEditing(false)} />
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
