import type { Catalogue } from './catalogue';

export const rosterMessages = {
  roster_position_twice: {
    pt: 'Cada cargo pode aparecer uma vez só.',
    en: 'Each position can be listed only once.',
  },
  roster_too_large: {
    pt: 'Uma escala comporta até {limit} pessoas. Divida a equipe.',
    en: 'A roster holds up to {limit} people. Split the team.',
  },
  roster_solving: {
    status: 409,
    pt: 'A escala está sendo gerada. Espere terminar.',
    en: 'The roster is being generated. Wait until it is done.',
  },
  roster_changed: {
    status: 409,
    pt: 'A escala mudou desde que você a conferiu. Confira de novo e publique.',
    en: 'The roster has changed since you looked it over. Look again, then publish.',
  },
  roster_cell_changed: {
    status: 409,
    pt: 'Outra pessoa alterou o dia {date:date} de {name}. Nada foi salvo: confira e pinte de novo.',
    en: 'Someone else changed {date:date} for {name}. Nothing was saved: look, then paint again.',
  },
  roster_cell_overtaken: {
    status: 409,
    pt: 'O dia {date:date} de {name} foi alterado fora da escala depois que {author} o pintou. Pinte-o de novo com o que deve valer.',
    en: '{date:date} for {name} was changed outside the roster after {author} painted it. Paint it again with what should hold.',
  },
  roster_cell_locked: {
    pt: 'O dia {date:date} de {name} não pode ser alterado aqui.',
    en: '{date:date} for {name} cannot be changed here.',
  },
  roster_pins_conflict: {
    pt: 'Estes dias fixados não cabem nas regras. Solte ou altere algum deles. {conflicts}',
    en: 'These pinned days cannot meet the rules. Unpin or change one of them. {conflicts}',
  },
  plan_request_past: {
    pt: 'Esse dia já passou.',
    en: 'That day is already over.',
  },
  plan_request_needs_shift: {
    pt: 'Só quem tem uma escala de trabalho pode pedir folga ou troca.',
    en: 'Only someone with a shift can ask for a day off or a swap.',
  },
  plan_request_open: {
    status: 409,
    pt: 'Já há uma solicitação em aberto para {date:date}.',
    en: 'There is already an open request for {date:date}.',
  },
  plan_request_closed: {
    status: 409,
    pt: 'Esta solicitação não está mais em aberto.',
    en: 'This request is no longer open.',
  },
  plan_request_outdated: {
    status: 409,
    pt: 'O horário de {date:date} mudou depois da solicitação. É preciso pedir de novo.',
    en: 'The plan for {date:date} changed after this was asked. It has to be asked again.',
  },
  cover_unavailable: {
    status: 409,
    pt: '{name} não pode cobrir esse dia.',
    en: '{name} cannot cover that day.',
  },
} satisfies Catalogue;
