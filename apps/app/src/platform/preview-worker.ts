import { Preview } from '@trace/formats/imports/preview';
import { expose } from 'comlink';

expose(new Preview(() => crypto.randomUUID()));
postMessage('ready');
