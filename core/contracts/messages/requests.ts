import type { Catalogue } from './catalogue';

export const requestMessages = {
  empty_correction: {
    pt: 'Informe um horário para incluir ou escolha uma marcação para anular.',
    en: 'Enter a time to add, or choose a punch to annul.',
  },
  repeated_time: { pt: 'Os horários devem ser diferentes.', en: 'The times must be different.' },
  correction_of_many_days: {
    pt: 'Uma correção vale para um único dia.',
    en: 'A correction is for a single day.',
  },
  start_and_end_only: {
    pt: 'Informe apenas o início e o fim.',
    en: 'Enter only a start and an end.',
  },
  absence_too_long: {
    pt: 'Uma solicitação cobre no máximo um ano.',
    en: 'A request covers one year at most.',
  },
  request_needs_employee: {
    pt: 'Escolha para quem é a solicitação.',
    en: 'Choose whom the request is for.',
  },
  request_before_hiring: {
    pt: 'A data é anterior à admissão, em {date:date}.',
    en: 'The date is before the hiring date, {date:date}.',
  },
  date_after_last_day: {
    pt: 'A data é posterior ao último dia de trabalho, {date:date}.',
    en: 'The date is after the last day of work, {date:date}.',
  },
  bank_is_off: {
    pt: 'A empresa não usa banco de horas nessa data. Escolha outro motivo.',
    en: 'The company has no time bank on that date. Choose another reason.',
  },
  correction_in_future: {
    pt: 'Só é possível corrigir um horário que já passou.',
    en: 'Only a time that has passed can be corrected.',
  },
  correction_on_punch: {
    status: 409,
    pt: 'Já existe uma marcação a menos de um minuto das {time}.',
    en: 'There is already a punch within a minute of {time}.',
  },
  correction_on_other_day: {
    pt: 'O horário {time} pertence à jornada de {date:date}. Faça outra solicitação para esse dia.',
    en: '{time} belongs to the workday of {date:date}. File another request for that day.',
  },
  correction_already_asked: {
    status: 409,
    pt: 'Esta correção já foi pedida e aguarda análise.',
    en: 'This correction was already requested and is waiting for review.',
  },
  punch_not_of_day: {
    pt: 'A marcação escolhida não é deste dia ou já foi anulada.',
    en: 'The chosen punch is not of this day, or is already annulled.',
  },
  absence_overlaps: {
    status: 409,
    pt: 'Já existe uma ausência pendente ou aprovada que cobre esse horário em {date:date}.',
    en: 'A pending or approved absence already covers that time on {date:date}.',
  },
  times_reversed: {
    pt: 'O fim vem antes do início. Confira os horários: só em jornada noturna uma ausência passa da meia-noite.',
    en: 'The end comes before the start. Check the times: only on a night shift does an absence run past midnight.',
  },
  document_required: {
    pt: 'Este motivo exige um documento. Anexe uma foto ou um PDF.',
    en: 'This reason needs a document. Attach a photo or a PDF.',
  },
  reason_is_built_in: {
    pt: 'O nome e o efeito de um motivo padrão não mudam. Crie um motivo da empresa.',
    en: 'A built-in reason keeps its name and effect. Create a reason of the company’s own.',
  },
  too_many_reasons: {
    pt: 'A empresa chegou ao limite de {limit} motivos. Renomeie um que não usa mais.',
    en: 'The company has reached the limit of {limit} reasons. Rename one that it does not use.',
  },
  request_not_endable: {
    status: 409,
    pt: 'Só uma ausência aprovada de mais de um dia pode ser encerrada antes.',
    en: 'Only an approved absence of more than one day can be ended early.',
  },
  end_outside_leave: {
    pt: 'Escolha um dia de {from:date} a {to:date}.',
    en: 'Choose a day from {from:date} to {to:date}.',
  },
  document_camera_denied: {
    pt: 'Permita o uso da câmera nos ajustes do aparelho ou escolha um arquivo.',
    en: 'Allow the camera in the device’s settings, or choose a file.',
  },
  comment_required: {
    pt: 'Explique o motivo da recusa.',
    en: 'Say why the request is rejected.',
  },
  request_not_pending: {
    status: 409,
    pt: 'Esta solicitação já foi analisada ou cancelada.',
    en: 'This request was already reviewed or cancelled.',
  },
  request_not_revocable: {
    status: 409,
    pt: 'Só ausências e justificativas aprovadas podem ser desfeitas. Para desfazer uma correção, anule a marcação.',
    en: 'Only approved absences and justifications can be taken back. To undo a correction, annul its punch.',
  },
  punch_already_annulled: {
    status: 409,
    pt: 'Esta marcação já foi anulada.',
    en: 'This punch is already annulled.',
  },
  punch_already_counts: {
    status: 409,
    pt: 'Esta marcação já conta nas horas do dia.',
    en: 'This punch already counts in its day’s hours.',
  },
} satisfies Catalogue;
