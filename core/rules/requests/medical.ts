const unrelatedToHealth = [
  'bereavement',
  'marriage',
  'civic_duty',
  'entrance_exam',
  'external_work',
  'employer_excused',
  'bank_time_off',
  'unpaid_leave',
  'forgot_punch',
  'wrong_punch',
  'device_problem',
  'transport',
];

/** Whether a request's document may be medical. Under "other" or a company's own reason, it may. */
export const mayBeMedical = (reasonCode: string) => !unrelatedToHealth.includes(reasonCode);
