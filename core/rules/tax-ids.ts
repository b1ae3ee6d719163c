import { formatCnpj as maskCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';

export { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
export { formatPis } from '@brazilian-utils/brazilian-utils/format-pis';

/** Without version 2 the library drops a CNPJ's letters. */
export const formatCnpj = (cnpj: string): string => maskCnpj(cnpj, { version: 2 });
