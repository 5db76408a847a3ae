import type { AppConfig, Mode, SignInChannel } from '@chicken-mutton/core';
import type { CodeSender } from './accounts/codes';
import type { Context } from './context';
import type { Api } from './http/api';
import type { Encryption } from './http/transport';
import type { PaymentGateway } from './payments/gateway';

/** Everything that differs between the demo and a live server. The rest of the code never asks which it is. */
export interface Edition {
  mode: Mode;
  host: string;
  /** Without it, the server speaks plain HTTP to anyone. */
  encryption?: Encryption;
  /** Pages on other origins that may call the API. */
  otherOrigins?: RegExp;
  gateway: PaymentGateway | null;
  codeSenders: Partial<Record<SignInChannel, CodeSender>>;
  demoHints?: AppConfig['demo'];
  /** Runs once before listening. */
  prepare?(context: Context): Promise<void>;
  addRoutes?(api: Api, context: Context): void;
  /** Runs every second. */
  dueWork?(context: Context): Promise<void>;
}
