import type { Catalogue } from './catalogue';

export const fileMessages = {
  picture_too_heavy: {
    status: 413,
    pt: 'Esta imagem é pesada demais para abrir. Salve-a em tamanho menor e envie de novo.',
    en: 'This picture is too heavy to open. Save it at a smaller size and send it again.',
  },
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
