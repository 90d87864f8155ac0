import { emailSchema } from '@morocota/core';
import type { Command } from 'commander';
import type { PoolClient } from 'pg';
import { grantOperatorRole, revokeOperatorRole } from '../auth/queries/users';
import { InputError } from '../InputError';
import { runAuditedWrite } from '../operator/audit';
import { deleteSuspension } from '../operator/moderationQueries';
import { parseArgument, type ExecuteCommand } from './command';

export function addAccountCommands(program: Command, executeCommand: ExecuteCommand): void {
  function addEmailCommand(
    name: string,
    description: string,
    runWrite: (client: PoolClient, email: string) => Promise<string>
  ): void {
    program
      .command(name)
      .description(description)
      .argument('<email>')
      .action((emailText: string) => {
        const email = parseArgument('email', emailSchema, emailText);
        return executeCommand((context) =>
          runAuditedWrite(context, name, { email }, (client) => runWrite(client, email))
        );
      });
  }

  addEmailCommand(
    'grant-operator',
    'give an email the operator role, also before its first sign-in',
    async (client, email) => {
      await grantOperatorRole(client, email);
      return `${email} is now an operator.`;
    }
  );

  addEmailCommand(
    'revoke-operator',
    'remove the operator role, with immediate effect',
    async (client, email) => {
      if (!(await revokeOperatorRole(client, email)))
        throw new InputError(`${email} is not an operator`);
      return `${email} is no longer an operator.`;
    }
  );

  addEmailCommand(
    'unsuspend-user',
    'let a suspended email vote and report again',
    async (client, email) => {
      if (!(await deleteSuspension(client, email)))
        throw new InputError(`${email} is not suspended`);
      return `${email} is no longer suspended.`;
    }
  );
}
