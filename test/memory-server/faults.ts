import { Refusal } from '@prumo/core/contracts/refusal';

export const jsonReply = (status, body) => ({
  status,
  contentType: 'application/json',
  body: JSON.stringify(body),
});

export const refusalReply = (refusal, language = 'en') =>
  jsonReply(refusal.status, refusal.bodyIn(language));

const page = (status, text) => ({ status, contentType: 'text/html', body: `<h1>${text}</h1>` });

/** What can happen to one call. `deliver` hands it to the server, and null cuts the connection. */
export const faults = {
  none: (deliver) => deliver(),
  lostCall: () => null,
  lostReply: (deliver) => deliver().then(() => null),
  repeated: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
  cutReply: async (deliver) => {
    const reply = await deliver();
    return { ...reply, body: reply.body.slice(0, 20) };
  },
  captivePortal: () => page(200, 'Wi-Fi login'),
  jsonPortal: () => jsonReply(200, { login: 'required' }),
  firewall: () => page(403, 'Blocked'),
  jsonFirewall: () => jsonReply(403, { code: 'blocked_by_policy', message: 'Blocked' }),
  timedOut: () => page(408, 'Request Timeout'),
  badGateway: () => page(502, 'Bad Gateway'),
  expiredToken: (deliver, { headers }) =>
    headers.authorization ? refusalReply(new Refusal('not_signed_in')) : deliver(),
  throttled: () => refusalReply(new Refusal('too_many_attempts', { minutes: 1 })),
  serverError: () => refusalReply(new Refusal('server_error')),
};

/** Puts a bad network in front of `answer`, which turns `{method, url, headers, body}` into a reply. */
export function faultyNetwork(answer) {
  const planned = [];
  const network = {
    /** Names the fault of each call for which none is planned. */
    weather: () => 'none',
    /** `plan('POST /api/punches', 'lostReply', 'throttled')` spoils its next two calls. */
    plan: (call, ...names) => planned.push(...names.map((name) => ({ call, name }))),
    async answer(call) {
      const index = planned.findIndex((plan) => `${call.method} ${call.url}`.startsWith(plan.call));
      const name = index < 0 ? network.weather() : planned.splice(index, 1)[0].name;
      return faults[name](() => answer(call), call);
    },
  };
  return network;
}
