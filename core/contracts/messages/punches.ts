import type { Catalogue } from './catalogue';

export const punchMessages = {
  punch_already_recorded: { status: 409, pt: 'Ponto já registrado', en: 'Punch already recorded' },
  outside_allowed_area: { pt: 'Fora da área permitida', en: 'Outside allowed area' },
  location_required: {
    pt: 'A localização é necessária para bater o ponto.',
    en: 'A location is needed to punch.',
  },
  wrong_punch_method: {
    pt: 'Este aparelho não registra o ponto dessa forma.',
    en: 'This device cannot punch by that method.',
  },
  not_an_employee: {
    status: 403,
    pt: 'Para bater ponto, cadastre-se como colaborador.',
    en: 'To punch, add yourself as an employee.',
  },
  after_last_day: {
    pt: 'A marcação é posterior ao último dia de trabalho.',
    en: 'The punch is after the last day of work.',
  },
  outbox_full: {
    pt: 'Este aparelho já guarda 5.000 marcações não enviadas. Conecte-o à internet para continuar.',
    en: 'This device already holds 5,000 unsent punches. Connect it to the internet to go on.',
  },
  photo_required: {
    pt: 'A empresa exige uma foto, e a câmera não respondeu.',
    en: 'The company requires a photo, and the camera did not respond.',
  },
} satisfies Catalogue;
