import { languageOf, languages, type Language } from '@prumo/core/contracts/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export const preferredLanguage = (request: FastifyRequest): Language =>
  languageOf(new Negotiator(request).language([...languages]));
