import type { Catalogue } from './catalogue';

export const generalMessages = {
  invalid_input: {
    status: 400,
    pt: 'Confira os campos destacados.',
    en: 'Check the highlighted fields.',
  },
  malformed_request: {
    status: 400,
    pt: 'Não foi possível ler os dados enviados.',
    en: 'The request could not be read.',
  },
  no_preview: {
    status: 400,
    pt: 'Esta chamada não tem prévia. Nada foi salvo.',
    en: 'This call has no preview. Nothing was saved.',
  },
  not_signed_in: {
    status: 401,
    pt: 'Sua sessão terminou. Entre novamente.',
    en: 'Your session has ended. Sign in again.',
  },
  access_denied: { status: 403, pt: 'Acesso negado', en: 'Access denied' },
  not_found: {
    status: 404,
    pt: 'Não encontramos o que você procura.',
    en: 'We could not find that.',
  },
  request_too_large: {
    status: 413,
    pt: 'Os dados enviados passam do limite de 1 MB.',
    en: 'The request is over the 1 MB limit.',
  },
  too_many_attempts: {
    status: 429,
    pt: 'Muitas tentativas. Tente de novo em {minutes} min.',
    en: 'Too many attempts. Try again in {minutes} min.',
  },
  server_error: {
    status: 500,
    pt: 'Algo deu errado do nosso lado. Tente de novo.',
    en: 'Something went wrong on our side. Try again.',
  },
  clocks_disagree: {
    status: 409,
    pt: 'O relógio do servidor não confere com o do banco de dados. Peça a quem cuida do servidor que o acerte e tente de novo.',
    en: 'The server’s clock disagrees with the database’s. Ask whoever runs the server to set it, then try again.',
  },
  not_ready: {
    status: 503,
    pt: 'O servidor está indisponível no momento.',
    en: 'The server is unavailable right now.',
  },
  id_reused: {
    status: 409,
    pt: 'Este identificador já pertence a outro registro.',
    en: 'This id already belongs to another record.',
  },
  period_closed: {
    status: 409,
    pt: 'O período de {from:date} a {to:date} já foi fechado e não pode ser alterado.',
    en: 'The period from {from:date} to {to:date} is closed and cannot be changed.',
  },
  own_hours: {
    status: 403,
    pt: 'Ninguém altera as próprias horas. Peça a outro gestor ou administrador.',
    en: 'Nobody changes their own hours. Ask another manager or admin.',
  },

  required: { pt: 'Preencha este campo.', en: 'Fill in this field.' },
  invalid_value: { pt: 'Este valor não é válido.', en: 'This value is not valid.' },
  invalid_characters: {
    pt: 'O texto tem caracteres que não podem ser salvos.',
    en: 'The text has characters that cannot be saved.',
  },
  text_too_short: {
    pt: 'Use pelo menos {limit} caracteres.',
    en: 'Use at least {limit} characters.',
  },
  text_too_long: { pt: 'Use no máximo {limit} caracteres.', en: 'Use at most {limit} characters.' },
  number_too_small: { pt: 'O mínimo é {limit}.', en: 'The minimum is {limit}.' },
  number_too_large: { pt: 'O máximo é {limit}.', en: 'The maximum is {limit}.' },
  too_few_items: { pt: 'Escolha pelo menos {limit}.', en: 'Choose at least {limit}.' },
  too_many_items: { pt: 'Escolha no máximo {limit}.', en: 'Choose at most {limit}.' },
  invalid_email: { pt: 'Digite um e-mail válido.', en: 'Enter a valid e-mail address.' },
  invalid_date: { pt: 'Digite uma data válida.', en: 'Enter a valid date.' },
  invalid_time: {
    pt: 'Digite um horário entre 00:00 e 23:59.',
    en: 'Enter a time from 00:00 to 23:59.',
  },
  invalid_month: { pt: 'Escolha um mês válido.', en: 'Choose a valid month.' },
  invalid_cpf: {
    pt: 'CPF inválido. Confira os 11 dígitos.',
    en: 'Invalid CPF. Check the 11 digits.',
  },
  invalid_cnpj: {
    pt: 'CNPJ inválido. Confira os 14 caracteres.',
    en: 'Invalid CNPJ. Check the 14 characters.',
  },
  invalid_pis: {
    pt: 'PIS inválido. Confira os 11 dígitos.',
    en: 'Invalid PIS. Check the 11 digits.',
  },
  invalid_pin: { pt: 'O PIN deve ter de 4 a 8 dígitos.', en: 'The PIN must have 4 to 8 digits.' },
  ends_before_start: {
    pt: 'O fim não pode ser antes do início.',
    en: 'The end cannot be before the start.',
  },
  name_taken: {
    status: 409,
    pt: 'Já existe um cadastro com este nome.',
    en: 'This name is already in use.',
  },
  inactive_choice: {
    pt: 'Este cadastro está desativado. Reative-o ou escolha outro.',
    en: 'This one is deactivated. Reactivate it or choose another.',
  },

  file_missing: { status: 400, pt: 'Escolha um arquivo.', en: 'Choose a file.' },
  file_too_large: {
    status: 413,
    pt: 'O arquivo passa do limite de 10 MB.',
    en: 'The file is over the 10 MB limit.',
  },
  not_a_document: {
    status: 415,
    pt: 'Envie um PDF ou uma foto JPEG, PNG ou WebP.',
    en: 'Send a PDF, or a JPEG, PNG or WebP photo.',
  },
} satisfies Catalogue;
