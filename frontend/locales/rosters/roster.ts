import { defineTexts } from '../texts';

export const rosterTexts = defineTexts('roster', {
  noTeam: { pt: 'Nenhuma equipe para escalar', en: 'No team to roster' },
  noTeamText: {
    pt: 'A escala é feita por equipe. Um administrador cadastra as equipes e seus gestores.',
    en: 'A roster is made for a team. An admin sets up teams and their managers.',
  },
  nobody: { pt: 'Ninguém nesta equipe neste mês', en: 'Nobody in this team this month' },
  nobodyText: { pt: 'Escolha outra equipe ou outro mês.', en: 'Choose another team or month.' },
  view: { pt: 'Exibição', en: 'Show' },
  month: { pt: 'Mês', en: 'Month' },
  week: { pt: 'Semana', en: 'Week' },
  previousWeek: { pt: 'Semana anterior', en: 'Previous week' },
  nextWeek: { pt: 'Próxima semana', en: 'Next week' },
  'status.draft': { pt: 'Rascunho', en: 'Draft' },
  'status.solving': { pt: 'Gerando…', en: 'Generating…' },
  'status.published': { pt: 'Publicada', en: 'Published' },
  needs: { pt: 'Pessoas por dia', en: 'People per day' },
  generate: { pt: 'Gerar escala', en: 'Generate' },
  adjust: { pt: 'Ajustar', en: 'Adjust' },
  regenerate: { pt: 'Gerar do zero', en: 'Start afresh' },
  publish: { pt: 'Publicar', en: 'Publish' },
  print: { pt: 'PDF do mural', en: 'Wall PDF' },
  copy: { pt: 'Copiar', en: 'Copy' },
  undo: { pt: 'Desfazer', en: 'Undo' },
  discard: { pt: 'Descartar rascunho', en: 'Discard draft' },
  solving: { pt: 'Distribuindo as folgas', en: 'Placing the days off' },
  solvingText: {
    pt: 'Costuma levar alguns segundos, e no máximo um minuto. Você pode sair desta tela.',
    en: 'It usually takes seconds, and stops after a minute. You can leave this screen.',
  },
  'outcome.timed_out': {
    pt: 'O tempo acabou antes do fim da busca. Pode haver uma escala com menos turnos descobertos.',
    en: 'Time ran out before this roster was proven the best. One with fewer gaps may exist.',
  },
  'outcome.failed': {
    pt: 'Não foi possível gerar a escala. O rascunho ficou como estava; tente de novo.',
    en: 'The roster could not be generated. The draft is as it was; try again.',
  },

  'brush.off': { pt: 'Folga', en: 'Day off' },
  'brush.work': { pt: 'Trabalho', en: 'Work' },
  'brush.times': { pt: 'Outro horário', en: 'Other times' },
  'brush.onCall': { pt: 'Sobreaviso', en: 'On call' },
  'brush.pin': { pt: 'Fixar ou soltar', en: 'Pin or unpin' },
  paintWith: { pt: 'Pintar:', en: 'Paint:' },
  paintHint: {
    pt: 'Toque nos dias para pintá-los. O que você pinta fica fixado, e não muda ao gerar a escala.',
    en: 'Tap days to paint them. What you paint is pinned, and generating leaves it alone.',
  },
  useBrush: { pt: 'Usar este horário', en: 'Paint with this' },
  onCallStart: { pt: 'Início', en: 'From' },
  onCallEnd: { pt: 'Fim', en: 'Until' },
  onCallHint: {
    pt: 'As horas de sobreaviso vão para a folha em rubrica própria. Pinte de novo para tirar.',
    en: 'Hours on call go to payroll as their own item. Paint again to take them off.',
  },

  offLetter: { pt: 'F', en: 'O' },
  offWord: { pt: 'Folga', en: 'Off' },
  'legend.work': { pt: 'Hora de entrada', en: 'Starting hour' },
  'legend.extra': { pt: 'Extra na folga', en: 'Extra on a day off' },
  'kind.vacation': { pt: 'Férias', en: 'Vacation' },
  'kind.leave': { pt: 'Afastamento', en: 'Leave' },
  'kind.holiday': { pt: 'Feriado', en: 'Holiday' },
  'kind.no_shift': { pt: 'Sem escala de trabalho', en: 'No shift' },
  'kind.untracked': { pt: 'Fora da equipe', en: 'Not in the team' },
  pinned: { pt: 'Fixado', en: 'Pinned' },
  askedOff: { pt: 'Folga solicitada', en: 'Asked off' },
  unpublished: { pt: 'A publicar', en: 'To publish' },
  unlawful: { pt: 'Fora das regras', en: 'Breaks a rule' },
  rowSummary: { pt: '{{name}}: não trabalha em {{days}}', en: '{{name}}: not working on {{days}}' },
  'lock.outside': {
    pt: 'Nesse dia a pessoa não é desta equipe.',
    en: 'They are not in this team on that day.',
  },
  'lock.no_shift': {
    pt: 'Defina antes a escala de trabalho dessa pessoa, no cadastro dela.',
    en: 'First give this person a shift, in their record.',
  },
  'lock.away': {
    pt: 'A pessoa está de férias ou afastada nesse dia.',
    en: 'They are on vacation or leave that day.',
  },
  'lock.past': {
    pt: 'Esse dia já passou. Altere-o pelo espelho de ponto.',
    en: 'That day is over. Change it from the mirror.',
  },
  'lock.swap': {
    pt: 'Esse dia faz parte de uma troca. Desfaça-a nos detalhes do dia.',
    en: 'That day is part of a swap. Undo it in the day’s details.',
  },
  'lock.barred': {
    pt: 'Os dias dessa linha são alterados por outro gestor ou por um administrador.',
    en: 'The days in that row are changed by another manager or an admin.',
  },

  wholeTeam: { pt: 'Equipe toda', en: 'Whole team' },
  others: { pt: 'Demais cargos', en: 'Other positions' },
  headcount: { pt: '{{planned}} de {{needed}}', en: '{{planned}} of {{needed}}' },
  headcountHint: { pt: 'escalados / necessários', en: 'rostered / needed' },
  allGood: {
    pt: 'Dentro das regras, com todos os dias cobertos.',
    en: 'Within the rules, with every day covered.',
  },
  start: {
    pt: 'Informe quantas pessoas são necessárias por dia, e o Prumo distribui as folgas dentro da lei. Nada muda para a equipe até você publicar.',
    en: 'Say how many people each day needs, and Prumo places the days off within the law. Nothing changes for the team until you publish.',
  },
  short_one: { pt: '1 turno descoberto', en: '1 shift uncovered' },
  short_other: { pt: '{{count}} turnos descobertos', en: '{{count}} shifts uncovered' },
  broken_one: { pt: '1 regra descumprida', en: '1 rule broken' },
  broken_other: { pt: '{{count}} regras descumpridas', en: '{{count}} rules broken' },
  showAll: { pt: 'Mostrar mais {{count}}', en: 'Show {{count}} more' },
  showLess: { pt: 'Mostrar menos', en: 'Show fewer' },
  'cause.too_few': {
    pt: 'O dia pede {{want}}, e o quadro tem {{have}}.',
    en: 'The day needs {{want}}, and the staff has {{have}}.',
  },
  'cause.away': {
    pt: 'O dia pede {{want}}, e férias e afastamentos deixam só {{have}}.',
    en: 'The day needs {{want}}, and vacations and leaves leave only {{have}}.',
  },
  'cause.pinned': {
    pt: 'O dia pede {{want}}, e as folgas fixadas deixam só {{have}}.',
    en: 'The day needs {{want}}, and pinned days off leave only {{have}}.',
  },
  'cause.sundays': {
    pt: 'Os domingos do mês pedem {{want}} turnos, e o revezamento das folgas de domingo só permite {{have}}.',
    en: 'The month’s Sundays need {{want}} shifts, and everyone’s Sundays off leave only {{have}}.',
  },
  'cause.first_week': {
    pt: 'Esses dias pedem {{want}} turnos, e o que já está previsto nessa semana, no mês anterior, deixa {{have}}. Antecipe folgas para aquele mês.',
    en: 'These days need {{want}} shifts, and that week’s days in the month before leave {{have}}. Give days off there to free people.',
  },
  'cause.week': {
    pt: 'A semana pede {{want}} turnos, e descontadas as folgas e ausências há {{have}}.',
    en: 'The week needs {{want}} shifts, and after days off and absences there are {{have}}.',
  },
  'cause.days_off': {
    pt: 'Há pessoas suficientes na semana, mas folgas demais caem nesse dia.',
    en: 'The week has enough people, but too many days off fall on that day.',
  },
  'cause.best': {
    pt: 'Nenhuma distribuição dentro das regras de descanso e dos dias fixados cobre mais.',
    en: 'No arrangement within the rest rules and the pinned days covers more.',
  },
  overtakenTitle: {
    pt: 'Alterados fora da escala depois de pintados',
    en: 'Changed outside the roster since they were painted',
  },
  overtaken: {
    pt: '{{name}}, {{date}}: hoje vale {{plan}}. Pinte o dia de novo com o que deve valer.',
    en: '{{name}}, {{date}}: {{plan}} holds at present. Paint the day again with what should hold.',
  },

  needsText: {
    pt: 'Quantas pessoas precisam trabalhar em cada dia? Zero é dia fechado.',
    en: 'How many people must work on each day? Zero means closed.',
  },
  addPosition: { pt: 'Separar um cargo', en: 'Count a position apart' },
  removeNeed: { pt: 'Remover {{name}}', en: 'Remove {{name}}' },
  sundayOff: { pt: 'Um domingo de folga', en: 'A Sunday off' },
  everyWeeks_one: { pt: 'Toda semana', en: 'Every week' },
  everyWeeks_other: { pt: 'A cada {{count}} semanas', en: 'Every {{count}} weeks' },
  sundayHint: {
    pt: 'Mulheres folgam um a cada dois, e vale o acordo coletivo se for mais rígido.',
    en: 'Women get every second one, and a stricter agreement prevails.',
  },
  opensOnHolidays: { pt: 'Abre em feriados', en: 'Open on holidays' },

  copyWhat: { pt: 'O que copiar', en: 'What to copy' },
  person: { pt: 'Pessoa', en: 'Person' },
  copyFrom: { pt: 'Copiar de', en: 'Copy from' },
  copyTo: { pt: 'Para', en: 'To' },
  laterWeeks: { pt: 'Todas as semanas seguintes', en: 'All later weeks' },
  'copyHint.week': {
    pt: 'Repete as folgas e os horários de todos.',
    en: 'Repeats everyone’s days off and times.',
  },
  'copyHint.person': {
    pt: 'Copia as folgas do mês. Cada pessoa mantém o seu horário.',
    en: 'Copies the month’s days off. Each person keeps their own times.',
  },
  copyCount_one: { pt: '1 dia vai mudar.', en: '1 day will change.' },
  copyCount_other: { pt: '{{count}} dias vão mudar.', en: '{{count}} days will change.' },

  publishTitle: { pt: 'Publicar a escala?', en: 'Publish the roster?' },
  publishText_zero: {
    pt: 'Nenhum dia muda: a escala é publicada com os horários que já valem.',
    en: 'No day changes: the roster is published with the plans that already hold.',
  },
  publishText_one: {
    pt: 'Mudam os dias de 1 pessoa. Se ela usa o Prumo, recebe um aviso com o que mudou.',
    en: 'The days of 1 person change. If they use Prumo, they are told what changed.',
  },
  publishText_other: {
    pt: 'Mudam os dias de {{count}} pessoas. Quem usa o Prumo recebe um aviso com o que mudou.',
    en: 'The days of {{count}} people change. Those who use Prumo are told what changed.',
  },
  newDaysOff: { pt: 'Folga em {{days}}', en: 'Off on {{days}}' },
  newWork: { pt: 'Trabalha em {{days}}', en: 'Works on {{days}}' },
  newExtra: { pt: 'Extra em {{days}}', en: 'Extra on {{days}}' },
  published: { pt: 'Escala publicada', en: 'Roster published' },
  offToday: { pt: 'Não trabalham: {{names}}', en: 'Not working: {{names}}' },
  coverNeedsPublishing: {
    pt: 'Publique a escala para convocar alguém.',
    en: 'Publish the roster to ask someone to cover.',
  },
});
