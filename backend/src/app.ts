import { API_PREFIX } from '@pado/core/api/contract';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { ApiError } from './http/ApiError';
import { handleErrors } from './http/handleErrors';
import { logRequests } from './http/logRequests';
import { routes } from './routes';
import { siteRouter } from './services/site/site.routes';

const OWN_PATHS = [API_PREFIX, '/health', '/ready', '/.well-known'];

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

const refuseUnknown: RequestHandler = () => {
  throw new ApiError('not_found', 'There is no such route.');
};

export function createApp(dependencies: Dependencies): Express {
  const { logger, site } = dependencies;
  const app = express().set('trust proxy', site.proxyHops).disable('x-powered-by').disable('etag');

  app.use(OWN_PATHS, logRequests(logger), helmet(), forbidCaching);
  for (const { contract, bind } of routes) {
    app[contract.method](API_PREFIX + contract.path, bind(dependencies));
  }
  app.use(siteRouter(dependencies));
  app.use(OWN_PATHS, refuseUnknown, handleErrors(logger));
  return app;
}
