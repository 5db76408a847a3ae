import type { Point } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import type { Frame } from '@/lib/tracking/frame';

export interface MapPin {
  id: string;
  at: Point;
  /** Its centre is drawn on `at`. */
  face: ReactElement;
}

export interface MapLine {
  kind: keyof typeof LINE_STYLES;
  points: Point[];
}

/** What a map shows. The phone's map and the web's both draw from this. */
export interface MapScene {
  label: string;
  /** Brought into view whenever it is a new object. */
  frame: Frame;
  /** Later pins are drawn over earlier ones. */
  pins: MapPin[];
  lines?: MapLine[];
  /** A web map with no streets draws distance rings around it. */
  landmark: Point;
  /** Points of height that something else covers. */
  coveredBottom?: number;
  onMovedByUser?: () => void;
  /** A tap, or on the web an arrow key, which steps from the last pin or else from the landmark. */
  onPick?: (point: Point) => void;
}

/** Only the trail is a way that was really ridden, so the straight lines before and after it are dashed. */
export const LINE_STYLES = {
  behind: { color: colors.hint, width: 2, dash: [2, 7] },
  ahead: { color: colors.ink, width: 2.5, dash: [5, 8] },
  trail: { color: colors.brand, width: 5, dash: undefined },
};

/** Room for the pins and their labels, and for the controls along the top and the right. */
export const FRAME_PADDING = { top: 76, right: 92, bottom: 60, left: 52 };
