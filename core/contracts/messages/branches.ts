import type { Catalogue } from './catalogue';

export const branchMessages = {
  transfer_same_company: { pt: 'Escolha outra filial.', en: 'Choose another branch.' },
  transfer_of_leaver: {
    status: 409,
    pt: 'Esta pessoa já tem um último dia nesta filial.',
    en: 'This person already has a last day at this branch.',
  },
  transfer_over_punches: {
    status: 409,
    pt: 'Esta pessoa bateu o ponto aqui em {date}. Escolha uma data posterior.',
    en: 'This person punched here on {date}. Choose a later date.',
  },
  transfer_under_way: {
    status: 409,
    pt: 'Esta pessoa já bateu o ponto na outra filial. Faça lá uma transferência de volta.',
    en: 'This person has already punched at the other branch. Transfer them back from there.',
  },
  transfer_has_ended: {
    status: 409,
    pt: 'Esta pessoa já tem um último dia na outra filial.',
    en: 'This person already has a last day at the other branch.',
  },
  before_arrival: {
    pt: 'A transferência para esta filial vale a partir de {arrivedOn:date}. Datas anteriores ficam na filial de origem.',
    en: 'The transfer to this branch applies from {arrivedOn:date}. Earlier dates belong to the branch of origin.',
  },
  not_transferred: {
    status: 409,
    pt: 'Esta pessoa não foi transferida.',
    en: 'This person has not been transferred.',
  },
  employee_transferred: {
    status: 409,
    pt: 'Esta pessoa foi transferida. Para mudar o último dia, desfaça a transferência.',
    en: 'This person was transferred. To change their last day, undo the transfer.',
  },
} satisfies Catalogue;
