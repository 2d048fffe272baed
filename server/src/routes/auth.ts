import { z } from 'zod';
import { redeemMagicLink, requestMagicLink } from '../accounts/magicLinks.js';
import { logIn, signUp } from '../accounts/passwordSignIn.js';
import type { Dependencies } from '../dependencies.js';
import { buildUserProfile } from '../accounts/accountSchemas.js';
import type { Api } from './api.js';
import { errorResponses } from '../schemas.js';
import { hasUser } from '../accounts/users.js';
import {
  loginBodySchema,
  magicLinkBodySchema,
  magicLinkReceiptSchema,
  redemptionBodySchema,
  redemptionSchema,
  sessionSchema,
  signUpBodySchema,
} from '../accounts/signInSchemas.js';

export function registerAuthRoutes(app: Api, dependencies: Dependencies): void {
  app.post(
    '/auth/signup',
    {
      schema: {
        operationId: 'signUp',
        body: signUpBodySchema,
        response: { 201: sessionSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      const { token, user } = await signUp(dependencies, request.body, request.ip);
      return reply.code(201).send({ token, user: buildUserProfile(user) });
    },
  );

  app.post(
    '/auth/login',
    {
      schema: {
        operationId: 'logIn',
        body: loginBodySchema,
        response: { 200: sessionSchema, ...errorResponses },
      },
    },
    async request => {
      const { token, user } = await logIn(dependencies, request.body, request.ip);
      return { token, user: buildUserProfile(user) };
    },
  );

  app.post(
    '/auth/magic',
    {
      schema: {
        operationId: 'requestMagicLink',
        body: magicLinkBodySchema,
        response: { 202: magicLinkReceiptSchema, ...errorResponses },
      },
    },
    async (request, reply) => {
      const requestSecret = await requestMagicLink(dependencies, request.body, request.ip);
      return reply.code(202).send({ requestSecret });
    },
  );

  app.post(
    '/auth/magic/redeem',
    {
      schema: {
        operationId: 'redeemMagicLink',
        body: redemptionBodySchema,
        response: { 200: redemptionSchema, ...errorResponses },
      },
    },
    async request => {
      const redemption = await redeemMagicLink(dependencies, request.body);
      return { ...redemption, user: buildUserProfile(redemption.user) };
    },
  );

  app.get(
    '/auth/account-status',
    {
      schema: {
        operationId: 'getAccountStatus',
        summary: 'Tells a phone whose session has ended whether to keep the unsent changes of that user',
        querystring: z.object({ userId: z.uuid() }),
        response: { 200: z.object({ isDeleted: z.boolean() }), ...errorResponses },
      },
    },
    async ({ query }) => ({ isDeleted: !(await hasUser(dependencies.pool, query.userId)) }),
  );
}
