/** Reads back the fields of a stored type 7 record that its row does not hold as such. */
export const partsOfFiscalRecord = (record: string) => ({
  date: record.slice(10, 20),
  time: record.slice(21, 26),
  cpf: record.slice(35, 46),
  fromBrowser: record.slice(70, 72) === '02',
});
