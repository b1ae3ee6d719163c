import type { Language } from '@prumo/core/contracts/language';
import type { Letter } from '../../plumbing/mail/letter';

export function inviteLetter(
  language: Language,
  { name, companyName }: { name: string; companyName: string },
  token: string,
): Letter {
  const path = `/invite?token=${token}`;
  return {
    pt: {
      subject: `Convite de ${companyName}`,
      paragraphs: [
        `Olá, ${name}.`,
        `${companyName} usa o Prumo para registrar o ponto e convidou você. O link vale por 7 dias e funciona uma única vez.`,
      ],
      link: { label: 'Aceitar o convite', path },
    },
    en: {
      subject: `An invite from ${companyName}`,
      paragraphs: [
        `Hello, ${name}.`,
        `${companyName} records working time with Prumo and has invited you. The link lasts 7 days and works once.`,
      ],
      link: { label: 'Accept the invite', path },
    },
  }[language];
}

export function resetLetter(language: Language, token: string): Letter {
  const path = `/reset-password?token=${token}`;
  return {
    pt: {
      subject: 'Redefina sua senha',
      paragraphs: [
        'Recebemos um pedido para redefinir a sua senha do Prumo. O link vale por uma hora.',
        'Se não foi você, ignore esta mensagem: sua senha continua a mesma.',
      ],
      link: { label: 'Criar nova senha', path },
    },
    en: {
      subject: 'Reset your password',
      paragraphs: [
        'We received a request to reset your Prumo password. The link lasts one hour.',
        'If it was not you, ignore this message: your password stays the same.',
      ],
      link: { label: 'Choose a new password', path },
    },
  }[language];
}

export function passwordChangedLetter(language: Language): Letter {
  const path = '/forgot-password';
  return {
    pt: {
      subject: 'Sua senha foi alterada',
      paragraphs: [
        'A sua senha do Prumo acaba de ser alterada, e os outros aparelhos foram desconectados.',
        'Se não foi você, redefina a senha agora e avise o RH.',
      ],
      link: { label: 'Redefinir a senha', path },
    },
    en: {
      subject: 'Your password was changed',
      paragraphs: [
        'Your Prumo password has just been changed, and your other devices were signed out.',
        'If it was not you, reset the password now and tell HR.',
      ],
      link: { label: 'Reset the password', path },
    },
  }[language];
}
