import type { Language } from '@prumo/core/contracts/language';
import type { Letter } from '../../../plumbing/mail/letter';

export function turnedOnLetter(language: Language): Letter {
  return {
    pt: {
      subject: 'Verificação em duas etapas ativada',
      paragraphs: [
        'Para entrar no Prumo, agora você precisa da senha e de um código do seu app autenticador. Os outros aparelhos foram desconectados.',
        'Se não foi você, avise o RH agora: outra pessoa sabe a sua senha.',
      ],
    },
    en: {
      subject: 'Two-step verification is on',
      paragraphs: [
        'Signing in to Prumo now takes your password and a code from your authenticator app. Your other devices were signed out.',
        'If it was not you, tell HR now: someone else knows your password.',
      ],
    },
  }[language];
}

export function turnedOffLetter(language: Language): Letter {
  return {
    pt: {
      subject: 'Verificação em duas etapas desativada',
      paragraphs: [
        'Agora basta a senha para entrar no Prumo. Os códigos de recuperação deixaram de valer.',
        'Se não foi você, redefina a senha agora e avise o RH.',
      ],
    },
    en: {
      subject: 'Two-step verification is off',
      paragraphs: [
        'Your password alone now signs you in to Prumo. The recovery codes no longer work.',
        'If it was not you, reset the password now and tell HR.',
      ],
    },
  }[language];
}

export function emailProofLetter(language: Language, token: string): Letter {
  const path = `/profile?token=${token}`;
  return {
    pt: {
      subject: 'Confirme seu e-mail',
      paragraphs: [
        'Abra o link e entre na sua conta do Prumo para confirmar este endereço. Ele vale por uma hora.',
        'Se não foi você quem pediu, ignore esta mensagem e não a encaminhe.',
      ],
      link: { label: 'Confirmar o e-mail', path },
    },
    en: {
      subject: 'Confirm your e-mail',
      paragraphs: [
        'Open the link and sign in to your Prumo account to confirm this address. It lasts one hour.',
        'If you did not ask for it, ignore this message and do not forward it.',
      ],
      link: { label: 'Confirm the e-mail', path },
    },
  }[language];
}
