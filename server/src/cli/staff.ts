import { CODE_LIFETIME_MS, FIELDS } from '@chicken-mutton/core';
import { type Command, InvalidArgumentError } from 'commander';
import type { Contact } from '../accounts/contacts';
import type { NewStaff } from '../accounts/staff';
import type { UserRow } from '../db/tables';
import { checkedBy, kitchenIdOf, login } from './arguments';
import { print, table } from './output';
import { withContext } from './with-context';

const LOGIN = 'the phone number or e-mail address that they sign in with';
const ROLE_NAMES = { kitchen: 'kitchen staff', rider: 'a rider', customer: 'a customer' };

const loginOf = ({ authSubject }: UserRow): string => authSubject.replace(/^\w+:/, '');

function staffRole(typed: string): NewStaff['role'] {
  const role = typed.trim().toLowerCase();
  if (role === 'kitchen' || role === 'rider') return role;
  throw new InvalidArgumentError('The role is "kitchen" or "rider".');
}

export function addStaffCommands(program: Command): void {
  const group = program.command('staff').description('manage cooks and riders');

  group
    .command('add')
    .description("add a cook or rider, or change one's name, role or kitchen")
    .requiredOption('--name <name>', "their name; customers see a rider's", checkedBy(FIELDS.name))
    .requiredOption('--role <role>', '"kitchen" or "rider"', staffRole)
    .requiredOption('--kitchen <name>', 'the kitchen that they work for')
    .option('--phone <number>', 'the mobile number that they sign in with', checkedBy(FIELDS.phone))
    .option('--email <address>', 'or the e-mail address that they sign in with', checkedBy(FIELDS.email))
    .action(async (staff: NewStaff) => {
      if (!staff.phone === !staff.email)
        throw new Error('Give either --phone or --email: it is what they sign in with.');
      const { addStaff } = await import('../accounts/staff');
      const { user, before, signedOut } = await withContext((context) => addStaff(context, staff));
      print(`${user.name} is ${ROLE_NAMES[user.role]} at ${staff.kitchen}.`);
      if (before && signedOut) {
        print(`This login was ${before.name}'s, ${ROLE_NAMES[before.role]}. They have been signed out.`);
      }
      print(`For a sign-in code, run: staff code ${loginOf(user)}`);
    });

  group
    .command('remove')
    .description('sign a member of staff out everywhere and take their access away')
    .argument('<login>', LOGIN, login)
    .action(async (contact: Contact) => {
      const { removeStaff } = await import('../accounts/staff');
      const { user, carrying } = await withContext((context) => removeStaff(context, contact));
      print(
        `${user.name} is removed and signed out.`,
        ...carrying.map(
          ({ id, number }) => `They were carrying order ${number}. End it with: orders cancel ${id} --reason "…"`,
        ),
      );
    });

  group
    .command('list')
    .description('show the cooks and riders')
    .option('--kitchen <name>', 'only this kitchen')
    .action(async ({ kitchen }: { kitchen?: string }) => {
      const { listStaff } = await import('../accounts/staff');
      const staff = await withContext(async ({ db }) => listStaff(db, await kitchenIdOf(db, kitchen)));
      const rows = staff.map((member) => [member.kitchen, member.role, member.name, loginOf(member)]);
      print(rows.length ? table(['Kitchen', 'Role', 'Name', 'Signs in with'], rows) : 'No staff yet. See "staff add".');
    });

  group
    .command('code')
    .description('print a one-time sign-in code, for when no SMS or e-mail is set up')
    .argument('<login>', LOGIN, login)
    .action(async (contact: Contact) => {
      const [{ issueStaffCode }, { findStaff }] = await Promise.all([
        import('../accounts/codes'),
        import('../accounts/staff'),
      ]);
      await withContext(async (context) => {
        const { name, authSubject } = await findStaff(context.db, contact);
        const code = await issueStaffCode(context, authSubject);
        print(`Sign-in code for ${name}: ${code}`, `It works once, within ${CODE_LIFETIME_MS / 60_000} minutes.`);
      });
    });
}
