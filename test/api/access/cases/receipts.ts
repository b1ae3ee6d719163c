import { everyone, selfAndLeaders } from '../callers';

const ownPunch = { allowed: selfAndLeaders, input: ({ punch }) => ({ params: punch }) };

export default {
  'GET /punches/:id/receipt': ownPunch,
  'GET /punches/:id/receipt/pdf': ownPunch,
  'POST /punches/:id/receipt/mail': ownPunch,
  'GET /receipt-checks/:code': {
    allowed: everyone,
    async input({ self, punch }) {
      const { checkUrl } = await self.client.get(`/punches/${punch.id}/receipt`);
      return { params: { code: checkUrl.split('/').at(-1) } };
    },
  },
};
