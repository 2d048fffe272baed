import { redeemMagicLink, requestMagicLink } from '../accounts/magicLinks.js';
import { logIn, signUp } from '../accounts/passwordSignIn.js';
import type { Dependencies } from '../dependencies.js';
import { toUserProfile } from '../accounts/accountSchemas.js';
import type { Api } from './api.js';
import { describeContent, errorResponses } from '../schemas.js';
import { LINK_PAGE_POLICY, renderLinkPage } from '../accounts/linkPage.js';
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
  const linkPage = renderLinkPage(dependencies.appLinkPrefix);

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
      return reply.code(201).send({ token, user: toUserProfile(user) });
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
      return { token, user: toUserProfile(user) };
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

  app.get(
    '/auth/magic',
    {
      schema: {
        operationId: 'getMagicLinkPage',
        response: { 200: describeContent('text/html'), ...errorResponses },
      },
    },
    (_request, reply) => {
      reply.header('content-security-policy', LINK_PAGE_POLICY).type('text/html; charset=utf-8');
      return linkPage;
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
      return { ...redemption, user: toUserProfile(redemption.user) };
    },
  );
}
