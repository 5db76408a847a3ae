import type { Mode } from '@chicken-mutton/core';
import type { Context } from './context';
import type { Api } from './http/api';
import type { PaymentGateway } from './payments/gateway';

/** Everything that differs between the demo and a live server. The rest of the code never asks which it is. */
export interface Edition {
  mode: Mode;
  host: string;
  gateway: PaymentGateway | null;
  /** Runs once before listening. */
  prepare?(context: Context): Promise<void>;
  addRoutes?(api: Api, context: Context): void;
  /** Runs every second. */
  dueWork?(context: Context): Promise<void>;
}
