import type { ServerManifest } from '../http/manifest.ts';
import { importRecordRoutes } from './import-record-routes.ts';
import type { FileNeeds } from './reading.ts';
import { fileRoutes } from './routes.ts';

export const filesManifest: ServerManifest<FileNeeds> = { routes: [fileRoutes, importRecordRoutes] };
