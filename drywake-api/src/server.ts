import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { AppModule } from './app.module.ts';
import { Clock } from './common/clock.ts';
import { servePanel } from './panel/servePanel.ts';
import type { Settings } from './settings.ts';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web sets styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** The longest session takes this long to upload over the slowest network worth serving. */
const REQUEST_TIMEOUT_MS = 3_600_000;

export async function startServer(
  settings: Settings,
  clock: Clock = new Clock(),
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.using(settings, clock), {
    bodyParser: false,
    abortOnError: false,
    logger: ['warn', 'error'],
  });
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } }));
  app.use(compression());
  app.enableCors({ origin: settings.CORS_ORIGINS, maxAge: 600 });
  servePanel(app);
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  await app.listen(settings.PORT, settings.HOST);
  return app;
}
