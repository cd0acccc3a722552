import { createHash, randomUUID } from 'node:crypto';
import { DOMParser, type Element } from '@xmldom/xmldom';
import escape from 'escape-html';
import { fastify } from 'fastify';

const EUDR = 'http://ec.europa.eu/tracesnt/certificate/eudr';
const WSS = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss';
const NAMESPACES: Record<string, string> = {
  soap: 'http://schemas.xmlsoap.org/soap/envelope/',
  base: 'http://ec.europa.eu/sanco/tracesnt/base/v4',
  wsse: `${WSS}-wssecurity-secext-1.0.xsd`,
  wsu: `${WSS}-wssecurity-utility-1.0.xsd`,
  dds: `${EUDR}/due-diligence-statement/v3`,
  common: `${EUDR}/common/v3`,
  verify: `${EUDR}/verify-declaration/v3`,
};
const HOUR_MS = 3_600_000;

export const EU_ACCOUNT = { username: 'n00maker', key: 'a-web-service-key' };

class Fault extends Error {
  detail: string;
  constructor(message: string, detail = '') {
    super(message);
    this.detail = detail;
  }
}

const broken = (field: string, message: string) =>
  new Fault(
    'Business rules validation failed',
    `<dds:BusinessRulesValidationException><errors><error><field>${field}</field><message>${message}</message></error></errors></dds:BusinessRulesValidationException>`,
  );

function check(isKept: unknown, field: string, message: string): asserts isKept {
  if (!isKept) throw broken(field, message);
}

const childrenOf = (parent: Element) =>
  [...parent.childNodes].filter(({ nodeType }) => nodeType === 1) as Element[];

/** By a path such as `dds:descriptors/common:goodsMeasure`. An element in another namespace is not found. */
const allAt = (parent: Element, path: string) =>
  path.split('/').reduce(
    (found, step) => {
      const [prefix, name] = step.split(':');
      return found
        .flatMap(childrenOf)
        .filter(({ namespaceURI, localName }) => namespaceURI === NAMESPACES[prefix] && localName === name);
    },
    [parent],
  );

const textAt = (parent: Element, path: string) => allAt(parent, path)[0]?.textContent ?? '';

/** The schema is a sequence, so an element out of its place is refused like an unknown one. */
function checkOrder(parent: Element, names: string) {
  const places = childrenOf(parent).map(({ localName }) => names.split(' ').indexOf(localName!));
  if (places.some((place, index) => place < (places[index - 1] ?? 0)))
    throw new Fault(`org.xml.sax.SAXParseException; invalid content in ${parent.localName}`);
}

function readStatement(request: Element) {
  const [statement] = allAt(request, 'dds:statement');
  checkOrder(
    statement,
    'internalReferenceNumber activityType representedOperator countryOfActivity borderCrossCountry comment commodities geoLocationConfidential groupedDeclarations',
  );
  const reference = textAt(statement, 'dds:internalReferenceNumber');
  const activity = textAt(statement, 'dds:activityType');
  check(reference.length <= 35, 'internalReferenceNumber', 'At most 35 characters');
  check(['IMPORT', 'EXPORT', 'DOMESTIC'].includes(activity), 'activityType', 'Unknown activity');
  const commodities = allAt(statement, 'dds:commodities').map((commodity) => {
    checkOrder(commodity, 'position descriptors hsHeading speciesInfo producers');
    const line = {
      description: textAt(commodity, 'dds:descriptors/common:descriptionOfGoods'),
      kg: Number(textAt(commodity, 'dds:descriptors/common:goodsMeasure/common:netWeight')),
      heading: textAt(commodity, 'dds:hsHeading'),
      producers: allAt(commodity, 'dds:producers').map((producer) => ({
        country: textAt(producer, 'dds:country'),
        plots: JSON.parse(Buffer.from(textAt(producer, 'dds:geometryGeojson'), 'base64').toString()).features,
      })),
    };
    check(
      line.description && line.description.length <= 150,
      'descriptionOfGoods',
      'From 1 to 150 characters',
    );
    check(line.kg > 0, 'netWeight', 'The net weight is mandatory');
    check(/^\d{2,6}$/.test(line.heading), 'hsHeading', 'From 2 to 6 digits');
    check(line.producers.length > 0 && line.producers.length <= 1000, 'producers', 'From 1 to 1,000');
    check(
      line.producers.every(({ country }) => /^[A-Z]{2}$/i.test(country)),
      'country',
      'Unknown country',
    );
    return line;
  });
  check(commodities.length > 0 && commodities.length <= 100, 'commodities', 'From 1 to 100');
  return {
    reference,
    activity,
    commodities,
    isConfidential: textAt(statement, 'dds:geoLocationConfidential'),
  };
}

/** A stand-in for the Commission's V3 services, written from their references. It is not that system. */
export async function startEuService() {
  const nonces = new Set<string>();
  const eu = {
    statements: [] as any[],
    /** When each call came, and to which system. */
    calls: [] as { operation: string; system: string; at: number }[],
    /** What becomes of the next submission on its way. */
    mishap: undefined as 'request lost' | 'reply lost' | 'refused' | undefined,
    env: {} as NodeJS.ProcessEnv,
    stop: () => app.close(),

    /** The system takes its time over a statement. This lets that time pass. */
    process(outcome: object = { status: 'AVAILABLE' }) {
      for (const [index, statement] of eu.statements.entries())
        if (statement.status === 'SUBMITTED')
          Object.assign(statement, outcome, {
            referenceNumber: `27BE${String(index + 1).padStart(10, '0')}`,
            verificationNumber: `VERIFY${index + 1}`,
          });
    },
  };

  function authenticate(envelope: Element, system: string) {
    const [security] = allAt(envelope, 'soap:Header/wsse:Security');
    const [token] = security ? allAt(security, 'wsse:UsernameToken') : [];
    if (!token) throw new Fault('UnauthenticatedException');
    const [nonce, created] = [textAt(token, 'wsse:Nonce'), textAt(token, 'wsu:Created')];
    const digest = createHash('sha1')
      .update(Buffer.from(nonce, 'base64'))
      .update(created + EU_ACCOUNT.key)
      .digest('base64');
    const isKnown =
      textAt(token, 'wsse:Username') === EU_ACCOUNT.username &&
      textAt(token, 'wsse:Password') === digest &&
      !nonces.has(nonce) &&
      Math.abs(Date.now() - Date.parse(created)) < HOUR_MS / 12 &&
      Date.parse(textAt(security, 'wsu:Timestamp/wsu:Expires')) > Date.now() &&
      textAt(envelope, 'soap:Header/base:WebServiceClientId') ===
        (system === 'training' ? 'eudr-test' : 'eudr-repository');
    nonces.add(nonce);
    if (!isKnown) throw new Fault('UnauthenticatedException');
  }

  function overviewsOf(found: any[]) {
    if (found.length === 0) throw new Fault('Statement not found', '<dds:NotFoundException/>');
    const names = ['uuid', 'referenceNumber', 'verificationNumber', 'status', 'rejectionReason'];
    const fieldsOf = (statement: any) =>
      names.map((name) =>
        statement[name] ? `<common:${name}>${escape(statement[name])}</common:${name}>` : '',
      );
    return found
      .map((each) => `<dds:ddsOverviewList>${fieldsOf(each).join('')}</dds:ddsOverviewList>`)
      .join('');
  }

  function change(request: Element, held: any[], patchOf: (statement: any) => object) {
    const statement = held.find(({ uuid }) => uuid === textAt(request, 'dds:uuid'));
    check(statement?.status === 'AVAILABLE', 'uuid', 'The statement is not available');
    check(Date.now() - statement.at < 72 * HOUR_MS, 'uuid', 'The time for changes is over');
    Object.assign(statement, patchOf(statement));
    return `<dds:uuid>${statement.uuid}</dds:uuid><dds:status>${statement.status}</dds:status>`;
  }

  const operations: Record<string, (request: Element, held: any[], system: string) => string> = {
    'dds:SubmitDds'(request, _, system) {
      check(textAt(request, 'dds:operatorRole') === 'OPERATOR', 'operatorRole', 'Unknown role');
      const statement = {
        ...readStatement(request),
        system,
        uuid: randomUUID(),
        status: 'SUBMITTED',
        at: Date.now(),
      };
      eu.statements.push(statement);
      return `<dds:uuid>${statement.uuid}</dds:uuid>`;
    },
    'dds:AmendDds': (request, held) =>
      change(request, held, ({ activity }) => {
        const amended = readStatement(request);
        check(amended.activity === activity, 'activityType', 'The activity cannot change');
        return amended;
      }),
    'dds:WithdrawDds': (request, held) => change(request, held, () => ({ status: 'WITHDRAWN' })),
    'dds:GetDds'(request, held) {
      const uuids = allAt(request, 'dds:uuidList').map(({ textContent }) => textContent);
      check(uuids.length <= 100, 'uuidList', 'At most 100');
      return overviewsOf(held.filter(({ uuid }) => uuids.includes(uuid)));
    },
    'dds:GetDdsByInternalReference': (request, held) =>
      overviewsOf(held.filter(({ reference }) => reference === textAt(request, 'dds:internalReference'))),
    'verify:VerifyDeclaration'(request, held) {
      const [reference, verification] = ['reference', 'verification'].map((kind) =>
        textAt(request, `verify:${kind}Number`),
      );
      check(/^\w{1,14}$/.test(reference), 'referenceNumber', 'Reference number format is invalid');
      const found = held.find(
        (each) => each.referenceNumber === reference && each.verificationNumber === verification,
      );
      const result = found?.status === 'AVAILABLE' ? 'EXISTING_USABLE' : 'EXISTING_NON_USABLE';
      return `<verify:result>${found ? result : 'NON_EXISTENT'}</verify:result>`;
    },
  };

  const declared = Object.entries(NAMESPACES).map(([prefix, name]) => `xmlns:${prefix}="${name}"`);
  const enveloped = (body: string) =>
    `<soap:Envelope ${declared.join(' ')}><soap:Body>${body}</soap:Body></soap:Envelope>`;

  const app = fastify({ forceCloseConnections: true, bodyLimit: 25e6 });
  app.addContentTypeParser('text/xml', { parseAs: 'string' }, (_, body, done) => done(null, body));
  app.setErrorHandler(({ message, detail }: Fault, _, reply) =>
    reply
      .status(500)
      .type('text/xml')
      .send(
        enveloped(
          `<soap:Fault><faultcode>soap:Server</faultcode><faultstring>${escape(message)}</faultstring><detail>${detail ?? ''}</detail></soap:Fault>`,
        ),
      ),
  );
  app.post('/:system/tracesnt/ws/:service', ({ params: { system, service }, body, raw }: any, reply) => {
    const envelope = new DOMParser().parseFromString(body, 'text/xml').documentElement!;
    const operation = Object.keys(operations).find(
      (name) => allAt(envelope, `soap:Body/${name}Request`).length > 0,
    );
    const served = operation?.startsWith('dds')
      ? 'EUDRDueDiligenceStatementServiceV3'
      : 'EUDRVerifyDeclarationServiceV3';
    if (!operation || service !== served) throw new Fault('Cannot find dispatch method');
    eu.calls.push({ operation, system, at: Date.now() });
    // The limit is 5 a second. One more is let through, since a busy test machine can bunch calls that left apart.
    if (eu.calls.filter(({ at }) => at > Date.now() - 1000).length > 6)
      return reply.status(429).send('Too many requests');
    authenticate(envelope, system);

    const mishap = operation === 'dds:SubmitDds' ? eu.mishap : undefined;
    if (mishap) eu.mishap = undefined;
    if (mishap === 'request lost') return void raw.socket.destroy();
    if (mishap === 'refused') throw broken('operator', 'The operator has no EORI number');
    const [request] = allAt(envelope, `soap:Body/${operation}Request`);
    const held = eu.statements.filter((statement) => statement.system === system);
    const answer = operations[operation](request, held, system);
    if (mishap === 'reply lost') return void raw.socket.destroy();
    return reply.type('text/xml').send(enveloped(`<${operation}Response>${answer}</${operation}Response>`));
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  eu.env = {
    EUDR_TRAINING_URL: `${url}/training/tracesnt/`,
    EUDR_PRODUCTION_URL: `${url}/production/tracesnt/`,
  };
  return eu;
}
