import type { Address } from '@chicken-mutton/core';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { addressText } from '@/lib/addresses/form';
import { useDeleteAddress } from '@/lib/addresses/hooks';
import { errorText } from '@/lib/api/errors';

export function labelIcon(label: string): Glyph {
  return /^home$/i.test(label) ? House : /^(work|office)$/i.test(label) ? Briefcase : MapPin;
}

function DeleteDialog({ address, onClose }: { address: Address; onClose: () => void }): ReactElement {
  const deletion = useDeleteAddress(address.id);
  return (
    <ConfirmDialog
      visible
      title="Delete this address?"
      message={addressText(address)}
      confirmLabel="Delete address"
      cancelLabel="Keep it"
      variant="danger"
      busy={deletion.isPending}
      error={deletion.isError ? errorText(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}

interface AddressCardProps {
  address: Address;
  onEdit: () => void;
  /** Makes it one choice of delivery address. */
  choice?: { selected: boolean; onPress: () => void };
}

export function AddressCard({ address, onEdit, choice }: AddressCardProps): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const { label } = address;
  const summary = { icon: labelIcon(label), title: label, detail: addressText(address) };
  return (
    <Card flush>
      {choice ? (
        <View className="px-4 py-1">
          <Choice {...summary} {...choice} />
        </View>
      ) : (
        <Row {...summary} />
      )}
      <View className="flex-row border-t border-line">
        <Button
          variant="link"
          icon={Pencil}
          label="Edit"
          aria-label={`Edit ${label}`}
          className="flex-1"
          onPress={onEdit}
        />
        <View className="w-px bg-line" />
        <Button
          variant="danger-link"
          icon={Trash}
          label="Delete"
          aria-label={`Delete ${label}`}
          className="flex-1"
          onPress={() => setDeleting(true)}
        />
      </View>
      {deleting && <DeleteDialog address={address} onClose={() => setDeleting(false)} />}
    </Card>
  );
}
