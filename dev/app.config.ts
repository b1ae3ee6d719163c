export default {
  name: 'Prumo',
  slug: 'prumo',
  scheme: 'prumo',
  web: { output: 'single', lang: 'pt-BR', favicon: '../frontend/assets/favicon.png' },
  // For a development build on a phone, which reaches this machine through a forwarded port.
  extra: { serverUrl: process.env.PUBLIC_URL },
};
