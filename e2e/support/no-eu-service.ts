import { once } from 'node:events';
import { createServer } from 'node:http';

const server = createServer((_, reply) => reply.writeHead(404).end()).unref();
await once(server.listen(0, '127.0.0.1'), 'listening');
const url = `http://127.0.0.1:${(server.address() as any).port}/`;

/** No test or benchmark may reach the Commission. Unless it brings a stand-in, a filing ends at this 404. */
export const NO_EU_SERVICE = { EUDR_TRAINING_URL: url, EUDR_PRODUCTION_URL: url };
