import type { Request, Response } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors.js';
import type { Context } from '../dependencies.js';
import { authenticateToken } from '../modules/auth/sessions.js';
import type { Role, User } from '../modules/users/tables.js';
import { ApiError, createInputError } from './errors.js';
import { getFieldErrors, getIssueMessage } from './validation.js';

type InputSchemas = { params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType };

/** Validates a route's requests and responses at run time, and describes it in openapi.json. */
export interface Contract<Input extends InputSchemas = InputSchemas, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** Restricts the route to users with this role. */
  role?: Role;
  input: Input;
  /** Media type of a request body that is not JSON. The handler reads it from `request`. */
  uploadType?: string;
  /** Schema of the JSON response. Fields that it does not declare are removed. */
  output?: z.ZodType<unknown, Result>;
  /** Media type of a response that is not JSON. The handler writes it to `response`. */
  downloadType?: string;
  status: 200 | 201 | 204;
}

export interface Route {
  contract: Contract;
  isPublic: boolean;
  handleRequest: (context: Context, request: Request, response: Response) => Promise<void>;
}

export interface UserContext extends Context {
  user: User;
}

type Handler<HandlerContext, Input extends InputSchemas, Result> = (
  context: HandlerContext,
  input: z.output<z.ZodObject<Input>> & { request: Request; response: Response },
) => Promise<NoInfer<Result>> | NoInfer<Result>;

/** Defines a route that requires a session. */
export function defineRoute<Input extends InputSchemas, Result = void>(
  contract: Contract<Input, Result>,
  handler: Handler<UserContext, Input, Result>,
): Route {
  const runHandler = applyContract(contract, handler);
  return {
    contract,
    isPublic: false,
    async handleRequest(context, request, response) {
      const token = getBearerToken(request);
      const user = await authenticateToken(context, token);
      if (contract.role !== undefined && user.role !== contract.role) {
        throw new ApiError('forbidden', `Expected role ${contract.role}, found ${user.role}`);
      }
      try {
        await runHandler({ ...context, user }, request, response);
      } catch (error) {
        if (!(error instanceof ApiError) && !isDatabaseUnavailable(error)) {
          // Throws 401 instead if the handler failed because the account was deleted meanwhile.
          await authenticateToken(context, token);
        }
        throw error;
      }
    },
  };
}

export function definePublicRoute<Input extends InputSchemas, Result = void>(
  contract: Omit<Contract<Input, Result>, 'role'>,
  handler: Handler<Context, Input, Result>,
): Route {
  return { contract, isPublic: true, handleRequest: applyContract(contract, handler) };
}

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  }
  return token;
}

function applyContract<HandlerContext, Input extends InputSchemas, Result>(
  contract: Contract<Input, Result>,
  handler: Handler<HandlerContext, Input, Result>,
) {
  const inputSchema: z.ZodObject<Input> = z.object(contract.input);
  const outputSchema = contract.output && z.compile(contract.output);

  return async (context: HandlerContext, request: Request, response: Response) => {
    const input = inputSchema.safeParse(request, { error: getIssueMessage });
    if (!input.success) {
      throw createInputError(getFieldErrors(input.error));
    }
    response.status(contract.status);
    if (contract.downloadType !== undefined) {
      response.type(contract.downloadType);
    }
    const result = await handler(context, { ...input.data, request, response });
    if (outputSchema === undefined) {
      response.end();
    } else {
      response.json(outputSchema.parse(result));
    }
  };
}
