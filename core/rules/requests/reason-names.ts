import type { Language } from '../../contracts/language';
import { isBuiltIn, type BuiltInReason, type ReasonEffect } from './reasons';

/** Here and not among the app's texts, because the inspector's files name them too. */
export const reasonNames = {
  medical: { pt: 'Atestado ou consulta médica', en: 'Medical' },
  work_accident: { pt: 'Acidente de trabalho', en: 'Work accident' },
  social_security_leave: { pt: 'Afastamento pelo INSS', en: 'Social-security leave' },
  family_care: { pt: 'Acompanhamento de familiar', en: 'Family care' },
  child_appointment: {
    pt: 'Consulta de filho de até 6 anos',
    en: 'Appointment of a child up to 6',
  },
  prenatal_appointment: { pt: 'Pré-natal da companheira', en: 'Partner’s prenatal appointment' },
  cancer_screening: { pt: 'Exame preventivo de câncer ou HPV', en: 'Cancer or HPV screening' },
  bereavement: { pt: 'Falecimento de familiar', en: 'Bereavement' },
  marriage: { pt: 'Casamento', en: 'Marriage' },
  maternity_leave: { pt: 'Licença-maternidade', en: 'Maternity leave' },
  paternity_leave: { pt: 'Licença-paternidade', en: 'Paternity leave' },
  parental_leave: { pt: 'Licença-maternidade ou paternidade', en: 'Parental leave' },
  blood_donation: { pt: 'Doação de sangue', en: 'Blood donation' },
  voter_registration: { pt: 'Alistamento eleitoral', en: 'Voter registration' },
  civic_duty: { pt: 'Obrigação judicial, eleitoral ou militar', en: 'Civic duty' },
  entrance_exam: { pt: 'Vestibular', en: 'Entrance exam' },
  external_work: { pt: 'Trabalho externo', en: 'External work' },
  employer_excused: { pt: 'Dispensa pela empresa', en: 'Excused by the employer' },
  notice_reduction: { pt: 'Redução do aviso prévio', en: 'Notice period’s reduction' },
  bank_time_off: { pt: 'Folga do banco de horas', en: 'Time off against the bank' },
  unpaid_leave: { pt: 'Ausência não remunerada', en: 'Unpaid leave' },
  unexcused: { pt: 'Ausência injustificada', en: 'Unexcused absence' },
  suspension: { pt: 'Suspensão disciplinar', en: 'Suspension' },
  forgot_punch: { pt: 'Esquecimento', en: 'Forgot to punch' },
  wrong_punch: { pt: 'Marcação indevida', en: 'Wrong punch' },
  device_problem: { pt: 'Problema no aparelho', en: 'Device problem' },
  transport: { pt: 'Problema no transporte', en: 'Transport' },
  other: { pt: 'Outro motivo', en: 'Another reason' },
} as const satisfies Record<BuiltInReason, Record<Language, string>>;

/** A company's own reason has one name, whatever the language. */
export const reasonNameOf = (code: string, ownName: string | undefined, language: Language) =>
  isBuiltIn(code) ? reasonNames[code][language] : (ownName ?? reasonNames.other[language]);

export const effectNames = {
  excuse: { pt: 'Abona as horas', en: 'Excuses the time' },
  debit_bank: { pt: 'Debita do banco de horas', en: 'Debits the time bank' },
  unpaid: { pt: 'Desconta na folha', en: 'Deducts from pay' },
  unexcused: { pt: 'Desconta na folha e no DSR', en: 'Deducts pay and weekly rest' },
  explain: { pt: 'Só explica', en: 'Only explains' },
} satisfies Record<ReasonEffect, Record<Language, string>>;
