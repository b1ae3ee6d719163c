import { formatCaepf } from '@brazilian-utils/brazilian-utils/format-caepf';
import { formatCno } from '@brazilian-utils/brazilian-utils/format-cno';
import { formatCnpj as maskCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';

export { formatCpf };
export { formatPis } from '@brazilian-utils/brazilian-utils/format-pis';

/** Without version 2 the library drops a CNPJ's letters. */
export const formatCnpj = (cnpj: string): string => maskCnpj(cnpj, { version: 2 });

const employerIdKinds = ['cnpj', 'cpf', 'caepf', 'cno'] as const;

/** An employer has a CNPJ or a CPF. A farm also has a CAEPF, and a building site a CNO. */
export type EmployerIds = Partial<Record<(typeof employerIdKinds)[number], string | null>>;

const formats = { cnpj: formatCnpj, cpf: formatCpf, caepf: formatCaepf, cno: formatCno };

export const taxIdOf = ({ cnpj, cpf }: EmployerIds): string => cnpj ?? cpf ?? '';

/** Those that the employer has, masked. The labels are the same in every language. */
export const labelledIdsOf = (employer: EmployerIds) =>
  employerIdKinds.flatMap((kind): [label: string, value: string][] => {
    const id = employer[kind];
    return id ? [[kind.toUpperCase(), formats[kind](id)]] : [];
  });

export const describeIdsOf = (employer: EmployerIds): string =>
  labelledIdsOf(employer)
    .map((labelled) => labelled.join(' '))
    .join(' · ');
