import express, { type Express } from 'express';
import helmet from 'helmet';
import { createContext, type Dependencies } from './dependencies.js';
import { createErrorHandler } from './http/error-handler.js';
import { ApiError } from './http/errors.js';
import { createRequestLogger } from './http/request-logger.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  // The largest JSON body is a batch of 500 readings, each with a 1,000-character note.
  app.use(express.json({ limit: '2mb' }));

  for (const { contract, handleRequest } of routes) {
    app[contract.method](contract.path, (request, response) =>
      handleRequest(createContext(dependencies), request, response),
    );
  }

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
