import type { Catalogue } from './catalogue';

export const payrollMessages = {
  payroll_company_without_code: {
    pt: 'Este leiaute pede o código da empresa no sistema de folha.',
    en: 'This layout needs the company’s code in the payroll system.',
  },
  payroll_item_without_code: {
    pt: 'Há rubricas com total e sem código: {subject}.',
    en: 'These pay items have a total and no code: {subject}.',
  },
  payroll_item_without_column: {
    pt: 'Há rubricas com total e sem coluna no leiaute: {subject}.',
    en: 'These pay items have a total and no column in the layout: {subject}.',
  },
  payroll_person_without_pis: {
    pt: '{subject}: este leiaute pede o PIS, que não está no cadastro.',
    en: '{subject}: this layout needs a PIS, and none is on record.',
  },
  payroll_value_too_wide: {
    pt: '{subject}: “{value}” não cabe na coluna de {width} posições.',
    en: '{subject}: “{value}” does not fit its column of {width} characters.',
  },
  payroll_code_not_numeric: {
    pt: '{subject}: este leiaute só aceita códigos numéricos, e o código é “{value}”.',
    en: '{subject}: this layout takes only numeric codes, and the code is “{value}”.',
  },
  payroll_code_not_writable: {
    pt: '{subject}: o código “{value}” tem caracteres que este leiaute não aceita.',
    en: '{subject}: the code “{value}” has characters that this layout cannot hold.',
  },
  payroll_code_shared: {
    pt: '{subject}: as duas pessoas sairiam com o mesmo código, “{value}”.',
    en: '{subject}: both would be written with the same code, “{value}”.',
  },
  payroll_code_of_another: {
    pt: '{subject}: o código “{value}” também é de outra pessoa da empresa.',
    en: '{subject}: someone else in the company also has the code “{value}”.',
  },
  payroll_code_taken: {
    status: 409,
    pt: 'Outra pessoa já vai para a folha com este número, como código ou matrícula.',
    en: 'Someone else already goes to payroll under this number, as their code or registration.',
  },
  payroll_range_too_long: {
    pt: 'Um arquivo de folha cobre no máximo 62 dias.',
    en: 'A payroll file covers at most 62 days.',
  },
  invalid_payroll_code: {
    pt: 'Use letras sem acento e números, com ponto, barra ou hífen no meio.',
    en: 'Use unaccented letters and digits, with dots, slashes or hyphens between them.',
  },
  payroll_code_mixes_units: {
    pt: 'Este código já é de uma rubrica em horas. Dias e horas não se somam.',
    en: 'An item in hours has this code. Days and hours cannot be added up.',
  },
  layout_text_not_plain: {
    pt: 'Use só letras sem acento, números e pontuação comum.',
    en: 'Use only unaccented letters, digits and common punctuation.',
  },
  layout_clashes_with_separator: {
    pt: 'Este caractere já separa as colunas.',
    en: 'This character already separates the columns.',
  },
  layout_width_too_small: {
    pt: 'O conteúdo desta coluna não cabe nesta largura.',
    en: 'The column’s content does not fit this width.',
  },
  layout_without_person: {
    pt: 'Inclua uma coluna que identifique a pessoa, como o código ou o CPF.',
    en: 'Add a column that identifies the person, such as their code or CPF.',
  },
  layout_without_item: {
    pt: 'Inclua uma coluna com o código da rubrica.',
    en: 'Add a column with the pay item’s code.',
  },
  layout_without_quantity: {
    pt: 'Inclua uma coluna com a quantidade.',
    en: 'Add a column with the quantity.',
  },
} satisfies Catalogue;
