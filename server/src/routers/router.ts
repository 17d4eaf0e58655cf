import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { PlanCaller } from '../services/plan-access';
import type { Session } from '../services/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on routes with `config.isPublic`. */
    session: Session;
  }
  interface FastifyContextConfig {
    /** The route needs no session, and is rate-limited per client address. */
    isPublic?: boolean;
    /** The route's service applies its own rate limit in place of the general one. */
    hasOwnRateLimit?: boolean;
  }
}

export type ApiRouter = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export function getPlanCaller(request: Pick<FastifyRequest, 'session'> & { params: { planId: string } }): PlanCaller {
  return { planId: request.params.planId, userId: request.session.userId };
}
