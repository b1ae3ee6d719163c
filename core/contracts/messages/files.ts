import type { Catalogue } from './catalogue';

export const fileMessages = {
  not_an_image: {
    status: 415,
    pt: 'Envie uma foto JPEG, PNG ou WebP de até 64 megapixels.',
    en: 'Send a JPEG, PNG or WebP photo of up to 64 megapixels.',
  },
  link_expired: {
    status: 403,
    pt: 'Este link expirou. Abra o registro novamente.',
    en: 'This link has expired. Open the record again.',
  },
} satisfies Catalogue;
