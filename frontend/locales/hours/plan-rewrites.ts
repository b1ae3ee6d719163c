import { defineTexts } from '../texts';

export const rewriteTexts = defineTexts('plan-rewrites', {
  title: { pt: 'Jornadas alteradas retroativamente', en: 'Plans changed after the day' },
  change: { pt: 'Era {{before}}; passou a {{after}}.', en: 'Was {{before}}; became {{after}}.' },
  author: { pt: 'Por {{name}}, em {{at}}', en: 'By {{name}}, on {{at}}' },
});
