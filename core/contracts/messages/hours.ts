import type { Catalogue } from './catalogue';

export const hoursMessages = {
  empty_bank_entry: {
    pt: 'Informe um tempo diferente de zero.',
    en: 'Enter an amount of time other than zero.',
  },
  bank_entry_too_large: {
    pt: 'Um lançamento pode ter no máximo 9999:59.',
    en: 'An entry can be at most 9999:59.',
  },
  bank_entry_in_future: {
    pt: 'O lançamento não pode ter data futura.',
    en: 'An entry cannot be dated in the future.',
  },
  bank_entry_before_hiring: {
    pt: 'O lançamento não pode ser anterior à admissão, em {hiredOn:date}.',
    en: 'An entry cannot be dated before the hiring, on {hiredOn:date}.',
  },
  expiry_before_entry: {
    pt: 'O vencimento não pode ser antes da data do lançamento.',
    en: 'The expiry cannot be before the entry’s date.',
  },
  payout_over_credit: {
    pt: 'Nessa data, o banco tem apenas {payable} de crédito para pagar.',
    en: 'On that date the bank holds only {payable} of credit to pay.',
  },
  payout_out_of_order: {
    pt: 'Já existe um pagamento, acerto ou transferência de horas em {paidOn:date}. Use essa data ou uma posterior.',
    en: 'There is already a payout, a cleared debt or a transfer of hours on {paidOn:date}. Use that date or a later one.',
  },
  settled_later: {
    status: 409,
    pt: 'O banco de {name} já tem um pagamento, acerto ou transferência depois deste mês. Acerte-o em um mês mais recente.',
    en: 'The bank of {name} has a payout, a cleared debt or a transfer after this month. Settle it in a later month.',
  },
  entry_over_debt: {
    pt: 'Nessa data, o saldo devedor é de apenas {debt}.',
    en: 'On that date the debt in the bank is only {debt}.',
  },
  workday_not_adjacent: {
    pt: 'Uma marcação só pode ir para a jornada do dia anterior ou do dia seguinte.',
    en: 'A punch can only move to the workday before or after its own.',
  },
  punch_does_not_count: {
    status: 409,
    pt: 'Esta marcação não entra nas horas de nenhum dia, por isso não pode ser movida.',
    en: 'This punch is in no day’s hours, so it cannot be moved.',
  },
  hours_with_times: {
    pt: 'Informe os horários ou só as horas do dia, não os dois.',
    en: 'Give the times or the day’s hours only, not both.',
  },
} satisfies Catalogue;
