import { defineTexts } from '../texts';

export const uploadTexts = defineTexts('upload', {
  pick: { pt: 'Escolher arquivo', en: 'Choose a file' },
  pickAnother: { pt: 'Outro arquivo', en: 'Another file' },
  sending: { pt: 'Enviando o arquivo… {{percent}}%', en: 'Sending the file… {{percent}}%' },
});
