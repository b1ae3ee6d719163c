import type { Language } from '../../contracts/language';
import type { ReasonCode } from './reasons';

/** Here and not among the app's texts, because the inspector's files name them too. */
export const reasonNames = {
  medical: { pt: 'Atestado ou consulta médica', en: 'Medical' },
  work_accident: { pt: 'Acidente de trabalho', en: 'Work accident' },
  family_care: { pt: 'Acompanhamento de familiar', en: 'Family care' },
  bereavement: { pt: 'Falecimento de familiar', en: 'Bereavement' },
  marriage: { pt: 'Casamento', en: 'Marriage' },
  parental_leave: { pt: 'Licença-maternidade ou paternidade', en: 'Parental leave' },
  blood_donation: { pt: 'Doação de sangue', en: 'Blood donation' },
  civic_duty: { pt: 'Obrigação judicial, eleitoral ou militar', en: 'Civic duty' },
  entrance_exam: { pt: 'Vestibular', en: 'Entrance exam' },
  external_work: { pt: 'Trabalho externo', en: 'External work' },
  employer_excused: { pt: 'Dispensa pela empresa', en: 'Excused by the employer' },
  bank_time_off: { pt: 'Folga do banco de horas', en: 'Time off against the bank' },
  unpaid_leave: { pt: 'Ausência não remunerada', en: 'Unpaid leave' },
  unexcused: { pt: 'Ausência injustificada', en: 'Unexcused absence' },
  forgot_punch: { pt: 'Esquecimento', en: 'Forgot to punch' },
  wrong_punch: { pt: 'Marcação indevida', en: 'Wrong punch' },
  device_problem: { pt: 'Problema no aparelho', en: 'Device problem' },
  transport: { pt: 'Problema no transporte', en: 'Transport' },
  other: { pt: 'Outro motivo', en: 'Another reason' },
} as const satisfies Record<ReasonCode, Record<Language, string>>;
