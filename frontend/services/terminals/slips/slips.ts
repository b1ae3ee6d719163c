import { RECEIPT_TITLE, type Receipt } from '@prumo/core/contracts/receipts/receipts';
import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { formatNsr } from '@prumo/core/rules/punches/chains';
import { formatCpf, labelledIdsOf } from '@prumo/core/rules/tax-ids';
import { localDateOf, localTimeWithSecondsOf } from '@prumo/core/time/zone';
import type { RecordedPunch } from '../record-punch';
import type { SlipPart } from './esc-pos';

// A slip is a Brazilian labour record, so it is in Portuguese whatever the screen's language.

const RULE: SlipPart = { kind: 'rule' };
const heading = (text: string): SlipPart => ({ kind: 'heading', text });
const lines = (...texts: string[]) => texts.map((text): SlipPart => ({ kind: 'line', text }));

const employerLines = ({ name, address, ...ids }: TerminalConfig['company']) =>
  lines(name, ...labelledIdsOf(ids).map((id) => id.join(': ')), `Local: ${address}`);

const moment = (date: string, time: string): SlipPart[] => [
  { kind: 'large', text: time },
  heading(date.split('-').reverse().join('/')),
];

/** A copy on paper of the receipt that the server holds. */
export const receiptSlip = (receipt: Receipt): SlipPart[] => [
  heading(RECEIPT_TITLE),
  RULE,
  ...employerLines(receipt.employer),
  RULE,
  ...lines(receipt.employee.name, `CPF: ${formatCpf(receipt.employee.cpf)}`),
  ...moment(receipt.date, receipt.time),
  RULE,
  ...lines(
    `NSR: ${formatNsr(receipt.nsr)}`,
    `INPI: ${receipt.inpiNumber ?? 'programa sem registro'}`,
    'SHA-256:',
    receipt.fiscalHash,
    receipt.signed ? 'Cópia do PDF assinado.' : 'Sem assinatura digital.',
  ),
  RULE,
  { kind: 'qr', text: receipt.checkUrl },
];

/** With no NSR or hash this is not the legal receipt, and must not look like it. */
export const provisionalSlip = (config: TerminalConfig, punch: RecordedPunch): SlipPart[] => [
  heading('COMPROVANTE PROVISÓRIO'),
  RULE,
  ...employerLines(config.company),
  RULE,
  ...lines(punch.name, `Matrícula: ${punch.registration}`),
  ...moment(
    localDateOf(punch.at, config.utcOffset),
    localTimeWithSecondsOf(punch.at, config.utcOffset),
  ),
  RULE,
  ...lines(
    'NSR pendente',
    `Terminal: ${config.terminalName}`,
    `Marcação local nº ${punch.nsrCounter}`,
    'Guarde este papel. O comprovante definitivo é emitido quando o terminal sincronizar.',
  ),
];

export const testSlip = (config: TerminalConfig): SlipPart[] => [
  heading('PÁGINA DE TESTE'),
  RULE,
  ...lines(config.company.name, `Terminal: ${config.terminalName}`),
  RULE,
  ...lines(
    'Acentos: ação, avô, café, saúde',
    'O tracejado deve ocupar uma só linha, de lado a lado.',
  ),
];
