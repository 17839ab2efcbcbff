import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';

/** The production app behind CORS headers, which the browser preview needs and a phone does not. */
export function createPreviewApp(dependencies: Dependencies): Express {
  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: '*', maxAge: 3600 }))
    .use(createApp(dependencies));
}
