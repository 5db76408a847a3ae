import type { Coverage, Point } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';

export type Place = { pincode: string } | Point;

export function fetchCoverage(place: Place): Promise<Coverage> {
  return api.get('/coverage', { params: place, token: null });
}
