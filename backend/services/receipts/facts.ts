import type { Receipt } from '@prumo/core/contracts/receipts/receipts';
import type { Language } from '@prumo/core/contracts/language';
import { formatCpf, labelledIdsOf } from '@prumo/core/rules/tax-ids';

const wording = {
  pt: {
    employee: 'Trabalhador',
    employer: 'Empregador',
    workplace: 'Local de trabalho',
    method: 'Forma de marcação',
    methods: {
      gps: 'Aplicativo, com localização',
      nfc: 'Terminal, por crachá NFC',
      qr: 'Terminal, por QR code',
      registration: 'Terminal, por matrícula',
      correction: 'Correção',
      clock: 'Relógio de ponto',
    },
    inpi: 'Registro do programa no INPI',
    unregistered: 'Programa sem registro no INPI',
    lostNsr: 'NSR antes da restauração',
    hash: 'Código hash (SHA-256)',
  },
  en: {
    employee: 'Employee',
    employer: 'Employer',
    workplace: 'Place of work',
    method: 'Punch method',
    methods: {
      gps: 'App, with location',
      nfc: 'Terminal, by NFC tag',
      qr: 'Terminal, by QR code',
      registration: 'Terminal, by registration number',
      correction: 'Correction',
      clock: 'Hardware clock',
    },
    inpi: 'Program’s INPI registration',
    unregistered: 'Not registered with INPI',
    lostNsr: 'NSR before the restore',
    hash: 'Hash (SHA-256)',
  },
};

/** What Portaria 671, art. 79, wants on a receipt besides its title, NSR, date and time. */
export function receiptFacts(receipt: Receipt, language: Language): [string, string][] {
  const words = wording[language];
  const { lostNsrs } = receipt;
  const renumbering: [string, string][] =
    lostNsrs.length > 0 ? [[words.lostNsr, lostNsrs.join(', ')]] : [];
  return [
    ...renumbering,
    [words.employee, receipt.employee.name],
    ['CPF', formatCpf(receipt.employee.cpf)],
    [words.employer, receipt.employer.name],
    ...labelledIdsOf(receipt.employer),
    [words.workplace, receipt.employer.address],
    [words.method, words.methods[receipt.method]],
    [words.inpi, receipt.inpiNumber ?? words.unregistered],
    [words.hash, receipt.fiscalHash],
  ];
}
