import type { NestExpressApplication } from '@nestjs/platform-express';
import express, { Router } from 'express';
import { PANEL_DIR } from '../paths.ts';

/** The panel routes in the browser, so each of its paths that is not a file gets its one page. */
export function servePanel(app: NestExpressApplication): void {
  const routes = Router();
  routes.get('/', (_request, response) => response.redirect('/panel'));
  routes.use('/panel', express.static(PANEL_DIR, { index: false, redirect: false }));
  routes.get(/^\/panel(\/[^.]*)?$/, (_request, response, next) => {
    response.sendFile('index.html', { root: PANEL_DIR }, (error) => error && next());
  });
  app.use(routes);
}
