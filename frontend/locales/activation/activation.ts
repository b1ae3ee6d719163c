import { defineTexts } from '../texts';

export const activationTexts = defineTexts('activation', {
  intro: {
    pt: 'Use os códigos que a empresa entregou a você para criar a sua senha.',
    en: 'Use the codes that your company gave you to choose your password.',
  },
  code: { pt: 'Código de ativação', en: 'Activation code' },
  keepCompanyCode: {
    pt: 'Guarde-o: você vai usá-lo para entrar com o CPF.',
    en: 'Keep it: you will need it to sign in with your CPF.',
  },
  submit: { pt: 'Ativar e entrar', en: 'Activate and sign in' },
  handOver: {
    pt: 'Entregue estes códigos só à própria pessoa. Na tela de login, ela escolhe CPF e depois “Tenho um código de ativação”.',
    en: 'Give these codes only to the employee. On the sign-in screen they choose CPF, then “I have an activation code”.',
  },
  shownOnce: {
    pt: 'Vale uma vez, até {{date}}, e não será mostrado de novo.',
    en: 'It works once, until {{date}}, and will not be shown again.',
  },
});
