import { defineManifest } from '../engine/manifest.ts';
import { guardSections } from './guard.ts';

export const replicaManifest = defineManifest({ records: [], commands: [], followers: [guardSections] });
