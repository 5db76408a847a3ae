import {
  codeAnswerSchema,
  codeRequestSchema,
  codeSentSchema,
  okSchema,
  profileChangeSchema,
  signedInSchema,
  userSchema,
} from '@chicken-mutton/core/contract';
import { ApiError } from '../api-error';
import type { Context } from '../context';
import type { Edition } from '../edition';
import { accountOf } from '../http/access';
import type { Api } from '../http/api';
import { sendCode } from './codes';
import { authSubjectOf, contactOf } from './contacts';
import { changeProfile, deleteAccount, toUser } from './profile';
import { signIn, signOut } from './sessions';

const CHANNEL_NAMES = { phone: 'SMS', email: 'e-mail' };

export function addAccountRoutes(api: Api, context: Context, { codeSenders }: Edition): void {
  api.post(
    '/auth/otp/request',
    {
      config: { access: 'public' },
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    ({ body }) => {
      const contact = contactOf(body);
      const send = codeSenders[contact.channel];
      if (!send) {
        const message = `We cannot send codes by ${CHANNEL_NAMES[contact.channel]}. You can order as a guest.`;
        throw new ApiError('channel_unavailable', message, { field: contact.channel });
      }
      return sendCode(context, authSubjectOf(contact), (code) => send(contact.address, code));
    },
  );

  api.post(
    '/auth/otp/verify',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in or register with a code', body: codeAnswerSchema, response: { 200: signedInSchema } },
    },
    ({ body }) => signIn(context, contactOf(body), body.code, body.name),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session and its sockets', response: { 200: okSchema } } },
    async (request) => {
      await signOut(context, accountOf(request).tokenHash);
      return { ok: true } as const;
    },
  );

  api.get('/me', { schema: { summary: 'Your profile', response: { 200: userSchema } } }, (request) =>
    toUser(accountOf(request).user),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change your profile', body: profileChangeSchema, response: { 200: userSchema } } },
    (request) => changeProfile(context, accountOf(request).user, request.body),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete your account and blank your orders', response: { 200: okSchema } } },
    async (request) => {
      await deleteAccount(context, accountOf(request).user);
      return { ok: true } as const;
    },
  );
}
