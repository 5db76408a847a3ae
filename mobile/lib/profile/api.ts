import type { User } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { updateUser } from '@/store/session';

export async function changeName(name: string): Promise<void> {
  updateUser(await api.patch<User>('/me', { name }));
}
