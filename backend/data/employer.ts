import { companies } from '../models/company';

const { name, cnpj, cpf, caepf, cno, address } = companies;

/** Selects an `Employer`. */
export const employerColumns = { name, cnpj, cpf, caepf, cno, address };
