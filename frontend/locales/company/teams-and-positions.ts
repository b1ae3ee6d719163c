import { defineTexts } from '../texts';

export const teamAndPositionTexts = defineTexts('teams-and-positions', {
  people_zero: { pt: 'Ninguém ainda', en: 'Nobody yet' },
  people_one: { pt: '{{count}} pessoa', en: '{{count}} person' },
  people_other: { pt: '{{count}} pessoas', en: '{{count}} people' },
  'positions.intro': {
    pt: 'O cargo aparece no espelho de ponto de cada colaborador.',
    en: 'A position appears on each employee’s mirror.',
  },
  'positions.add': { pt: 'Novo cargo', en: 'New position' },
  'positions.empty': { pt: 'Nenhum cargo ainda', en: 'No positions yet' },
  'positions.title': { pt: 'Nome do cargo', en: 'Position title' },
  'teams.intro': {
    pt: 'Cada equipe tem os seus gestores e fecha o mês em separado.',
    en: 'Each team has its own managers and closes its own month.',
  },
  'teams.add': { pt: 'Nova equipe', en: 'New team' },
  'teams.empty': { pt: 'Nenhuma equipe ainda', en: 'No teams yet' },
  'teams.name': { pt: 'Nome da equipe', en: 'Team name' },
  'teams.managers': { pt: 'Gestores', en: 'Managers' },
  'teams.managersHint': {
    pt: 'Aparecem aqui os colaboradores com perfil de gestor ou administrador. Sem gestor, os administradores cuidam da equipe.',
    en: 'Employees with the manager or admin role are listed here. With no manager, the admins look after the team.',
  },
  'teams.noManager': { pt: 'Sem gestor', en: 'No manager' },
});
