// The only ways in which an answer may differ from the first release's. Each is an upgrade step in
// the changelog. Fields that were added need no entry.

/** Each is given every object of a released answer, innermost first, and returns today's. */
const objectChanges = [];

export const asAnsweredToday = (released) =>
  JSON.parse(JSON.stringify(released), (_, value) =>
    value?.constructor === Object
      ? objectChanges.reduce((object, change) => change(object), value)
      : value,
  );

/** The AEJ names the reason for a correction or an annulment, where the release gave what was typed. */
export const asWrittenToday = (line) =>
  line
    .replace('Saí correndo para a consulta do meu filho.', 'Esquecimento')
    .replace('Marcou duas vezes ao voltar da fisioterapia.', 'Marcação anulada pelo gestor');
