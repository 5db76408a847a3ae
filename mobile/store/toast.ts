import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'neutral' | 'danger';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A passing message that needs no answer. */
export function showToast(message: string, tone: Toast['tone'] = 'neutral'): void {
  useToast.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
