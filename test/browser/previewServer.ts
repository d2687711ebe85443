import express from 'express';
import { BUILT_PREVIEW } from '../../dev/bundler/paths';
import { startTestServer } from '../support/server';

/** A test server that also serves the preview's production build. */
export function startPreviewServer() {
  return startTestServer({ mount: (app) => app.use(express.static(BUILT_PREVIEW)) });
}
