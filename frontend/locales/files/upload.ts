import { defineTexts } from '../texts';

export const uploadTexts = defineTexts('upload', {
  sending: { pt: 'Enviando o arquivo… {{percent}}%', en: 'Sending the file… {{percent}}%' },
});
