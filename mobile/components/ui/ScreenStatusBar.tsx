import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Screens stay mounted under one another, so only the one in front sets the status bar. */
export function ScreenStatusBar({ light }: { light: boolean }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={light ? 'light' : 'dark'} /> : null;
}
