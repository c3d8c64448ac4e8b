import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { linkRoutes } from '../invites/link-routes.js';
import { api } from './api.js';
import { BODY_LIMIT_KB, errorHandler, noSuchRoute } from './errors.js';

// The other properties of a database error can hold the values of a row.
const withoutDetails = ({ name, code, stack }) => ({ type: name, code, stack });

export const createApp = (database, { trustProxy, logLevel }) =>
  Fastify({
    bodyLimit: BODY_LIMIT_KB * 1024,
    trustProxy,
    // Above "info", so requests are never logged: their addresses can hold invite codes.
    logger: { level: logLevel, stream: process.stderr, serializers: { err: withoutDetails } },
    // For a request to arrive; holding its reply does not count.
    requestTimeout: 30_000,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: errorHandler(database),
  });

// File names under _expo/ hold their content's hash.
const setCacheHeader = (response, path) =>
  response.setHeader(
    'cache-control',
    path.includes('_expo') ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

export async function registerRoutes(app, services, settings) {
  app.setErrorHandler(errorHandler(services.database));
  app.setNotFoundHandler(() => Promise.reject(noSuchRoute()));
  // Without upgrade-insecure-requests, which would break plain HTTP on a home network.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  // Any origin is safe: a request is authorised by a header that only its sender can set, never by a cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(compress, {
    threshold: 8192,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 1 },
  });
  await app.register(api, { prefix: '/api', services });
  linkRoutes(app, settings);
  if (settings.webRoot) {
    await app.register(fastifyStatic, {
      root: settings.webRoot,
      cacheControl: false,
      setHeaders: setCacheHeader,
    });
  }
}
