import type { ColorName } from '@/constants/theme';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

/** A tinted ground and the colour that reads on it. */
export const tones: Record<Tone, { ground: string; color: ColorName }> = {
  neutral: { ground: 'bg-fill', color: 'muted' },
  brand: { ground: 'bg-brand-tint', color: 'brand-strong' },
  success: { ground: 'bg-success-tint', color: 'success' },
  warning: { ground: 'bg-warning-tint', color: 'warning' },
  danger: { ground: 'bg-danger-tint', color: 'danger' },
};
