import type { ProfileChange, User } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { updateUser } from '@/store/session';

export async function changeProfile(change: ProfileChange): Promise<void> {
  updateUser(await api.patch<User>('/me', change));
}
