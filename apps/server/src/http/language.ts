import { languageAmong, LANGUAGES, type Language } from '@trace/domain/locales/languages';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** What a request's `Accept-Language` prefers among the product's languages, or else English. */
export const languageOf = ({ headers }: Pick<FastifyRequest, 'headers'>): Language =>
  languageAmong(new Negotiator({ headers }).language([...LANGUAGES]));
