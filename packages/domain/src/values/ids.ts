import { parse, v5 } from 'uuid';

const NAMESPACE = parse(v5.URL);

/** The same id for the same words, on every device and server. */
export const idFromName = (name: string): string => v5(name, NAMESPACE);
