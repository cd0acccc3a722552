const TEXTS = [
  '2027-01-01',
  '12.5',
  'XOF',
  'CI',
  'a@example.org',
  '2027-01',
  '2027-01-01T00:00:00Z',
  'UTC',
  '1801',
];

/** The least that a JSON schema allows, with `id` wherever it wants one. */
function sampleOf(schema: any, id: string): any {
  if (schema.anyOf ?? schema.oneOf) return sampleOf((schema.anyOf ?? schema.oneOf)[0], id);
  if (schema.enum ?? schema.const) return schema.const ?? schema.enum[0];
  if (schema.type === 'object')
    return Object.fromEntries(
      (schema.required ?? []).map((name: string) => [name, sampleOf(schema.properties[name] ?? {}, id)]),
    );
  if (schema.type === 'array') return [sampleOf(schema.items ?? {}, id)];
  if (schema.type === 'boolean') return true;
  if (schema.type === 'number' || schema.type === 'integer')
    return Math.min(schema.maximum ?? 1e9, Math.max(1, schema.minimum ?? 1));
  if (schema.format === 'uuid') return id;
  return schema.pattern ? (TEXTS.find((text) => new RegExp(schema.pattern).test(text)) ?? 'Text') : 'Text';
}

export function bodyOf(route: any, id: string) {
  const schema = route.requestBody?.content['application/json']?.schema;
  return schema && sampleOf(schema, id);
}

export const urlOf = ({ path }: any, id: string) =>
  path.replace('{records}', 'producers').replace(/\{\w+\}/g, id);

type Path = (string | number)[];

/** The place and value of everything in a JSON value that holds nothing else. */
export const leavesOf = (value: any, path: Path = []): [Path, unknown][] =>
  typeof value === 'object' && value
    ? Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, [...path, key]))
    : [[path, value]];

export const replaced = (value: any, [key, ...rest]: Path, replacement: unknown): any =>
  key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key], rest, replacement),
      });
