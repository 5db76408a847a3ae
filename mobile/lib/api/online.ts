import { create } from 'zustand';

/** Online means that the server answers: a phone can have full bars and no route to it. */
export const useReachability = create(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (online !== isOnline()) useReachability.setState({ online });
}

export function isOnline(): boolean {
  return useReachability.getState().online;
}

export function useOnline(): boolean {
  return useReachability((state) => state.online);
}
