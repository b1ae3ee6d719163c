import type { Catalogue } from './catalogue';

export const clockMessages = {
  invalid_serial: {
    pt: 'Informe o número de fabricação, com até 17 dígitos.',
    en: 'Enter the serial number, of up to 17 digits.',
  },
  serial_taken: {
    status: 409,
    pt: 'Já existe um relógio com este número.',
    en: 'A clock with this serial number is already registered.',
  },
  clock_inactive: {
    status: 409,
    pt: 'Este relógio está desativado. Reative-o para importar um arquivo.',
    en: 'This clock is deactivated. Reactivate it to import a file.',
  },
  clock_file_too_large: {
    status: 413,
    pt: 'O arquivo passa do limite de 50 MB. Exporte um período menor no relógio.',
    en: 'The file is over the 50 MB limit. Export a shorter period from the clock.',
  },
  not_an_afd: {
    pt: 'Este arquivo não é um AFD. Envie o arquivo de texto como o relógio o exportou, sem compactar.',
    en: 'This file is not an AFD. Send the text file as the clock exported it, unzipped.',
  },
} satisfies Catalogue;
