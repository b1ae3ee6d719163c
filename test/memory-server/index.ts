import { randomUUID } from 'node:crypto';
import { languageOf } from '@prumo/core/contracts/language';
import { invalidInputBody, Refusal, withProblems } from '@prumo/core/contracts/refusal';
import { createMovableClock } from '@prumo/dev/server/movable-clock';
import { accountRoutes, personOf } from './accounts';
import { faultyNetwork, jsonReply, refusalReply } from './faults';
import { punchRoutes } from './punches';
import { recordRoutes } from './records';
import { emptyState } from './state';

const routes = [...accountRoutes, ...punchRoutes, ...recordRoutes].map(([endpoint, handle]) => ({
  endpoint,
  handle,
  pattern: new RegExp(`^${endpoint.method} /api${endpoint.path.replace(':id', '([^/]+)')}$`),
}));

function dispatch(state, { method, url, headers, body: bytes }, language) {
  const [path, search] = url.split('?');
  const route = routes.find(({ pattern }) => pattern.test(`${method} ${path}`));
  if (!route) throw new Refusal('not_found');
  const { endpoint, handle, pattern } = route;

  const person = endpoint.access === 'public' ? null : personOf(state, headers.authorization);
  const params = { id: pattern.exec(`${method} ${path}`)[1] };
  const query = endpoint.query?.safeParse(
    Object.fromEntries(new URLSearchParams(search)),
    withProblems,
  );
  const body = endpoint.body?.safeParse(JSON.parse(bytes.toString()), withProblems);
  const error = query?.error ?? body?.error;
  if (error) return jsonReply(400, invalidInputBody(error, language));

  const answer = handle(state, { person, params, query: query?.data, body: body?.data, bytes });
  return jsonReply(endpoint.status ?? 200, endpoint.response.parse(answer));
}

/**
 * A small server for an employee's calls, on core's rules and contracts, with no database. Calls go
 * in through `network.answer`, where faults can be planned; `listen` puts that on a port.
 */
export function createMemoryServer() {
  const state = emptyState(createMovableClock());
  const network = faultyNetwork(async (call) => {
    const language = languageOf(call.headers['accept-language']);
    try {
      return dispatch(state, call, language);
    } catch (error) {
      if (error instanceof Refusal) return refusalReply(error, language);
      throw error;
    }
  });

  function addPerson(name = 'Maria Conceição') {
    const [id, accountId] = [randomUUID(), randomUUID()];
    const person = {
      id,
      accountId,
      name,
      cpf: '52998224725',
      email: `${id}@example.com`,
      password: randomUUID(),
    };
    state.people.push(person);
    return person;
  }

  return Object.assign(state, { network, addPerson });
}
