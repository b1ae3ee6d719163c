import type { Catalogue } from './catalogue';

const ofTheFile = {
  import_unreadable: {
    pt: 'Não foi possível ler o arquivo. Salve-o como .xlsx sem senha ou como CSV.',
    en: 'The file could not be read. Save it as .xlsx with no password, or as CSV.',
  },
  import_dos_csv: {
    pt: 'O arquivo parece ter sido salvo como “CSV (MS-DOS)” ou “CSV (Macintosh)”, que corrompem os acentos. Salve-o como “CSV UTF-8” ou .xlsx.',
    en: 'The file seems to have been saved as “CSV (MS-DOS)” or “CSV (Macintosh)”, which garble accents. Save it as “CSV UTF-8” or .xlsx.',
  },
  import_empty: {
    pt: 'O arquivo não tem nenhuma linha de colaborador.',
    en: 'The file has no employee rows.',
  },
  import_too_many_rows: {
    status: 413,
    pt: 'O arquivo passa do limite de 20.000 linhas. Divida-o em partes.',
    en: 'The file is over the limit of 20,000 rows. Split it into parts.',
  },
  import_too_wide: {
    status: 413,
    pt: 'O arquivo passa do limite de {limit} colunas. Apague as que não são usadas.',
    en: 'The file is over the limit of {limit} columns. Delete the ones that are not used.',
  },
  import_workbook_too_large: {
    status: 413,
    pt: 'A planilha é grande demais depois de aberta. Copie só os colaboradores, até 20.000 linhas, para um arquivo novo.',
    en: 'The workbook is too large once opened. Copy only the employees, up to 20,000 rows, into a new file.',
  },
  import_open_quote: {
    pt: 'A linha {row} abre aspas que não fecham no lugar certo. Corrija-a e envie de novo.',
    en: 'Row {row} opens a quotation mark that does not close where it should. Fix it and send the file again.',
  },
  import_choose_sheet: {
    pt: 'Escolha a aba que tem os colaboradores desta empresa: {sheets}.',
    en: 'Choose the sheet that holds this company’s employees: {sheets}.',
  },
  import_no_headings: {
    pt: 'A linha {row} já traz uma pessoa. Inclua acima dela uma linha com os títulos das colunas.',
    en: 'Row {row} already holds a person. Add a row of column headings above it.',
  },
  import_no_cpf_column: {
    pt: 'Não encontramos a coluna do CPF. Indique qual é.',
    en: 'We could not find the CPF column. Say which one it is.',
  },
  import_repeated_column: {
    pt: 'Há mais de uma coluna para “{heading}”. Escolha qual vale.',
    en: 'More than one column holds “{heading}”. Choose which one counts.',
  },
} satisfies Catalogue;

const ofARow = {
  import_column_missing: {
    pt: 'O arquivo não tem esta coluna, obrigatória para quem é novo.',
    en: 'The file lacks this column, which a new employee needs.',
  },
  import_extra_cells: {
    pt: 'A linha tem mais células do que há títulos. Procure um separador sobrando.',
    en: 'The row has more cells than there are headings. Look for a stray separator.',
  },
  import_garbled_text: {
    pt: 'Os acentos estão corrompidos. Salve o arquivo como .xlsx ou CSV UTF-8.',
    en: 'The accents are garbled. Save the file as .xlsx or CSV UTF-8.',
  },
  import_formula_error: {
    pt: 'A célula traz um erro de fórmula no lugar do valor.',
    en: 'The cell holds a formula error in place of its value.',
  },
  import_not_text: {
    pt: 'A planilha converteu este valor em data ou número. Formate a coluna como texto e digite-o de novo.',
    en: 'The spreadsheet turned this value into a date or a number. Format the column as text and type it again.',
  },
  import_invalid_date: {
    pt: 'Data inválida. Use dia/mês/ano, como 01/03/2027.',
    en: 'Invalid date. Use day/month/year, as in 01/03/2027.',
  },
  import_date_as_number: {
    pt: 'A data virou um número. Formate a coluna como data e salve de novo.',
    en: 'The date has become a number. Format the column as a date and save again.',
  },
  import_ambiguous_date: {
    pt: 'Este arquivo parece trazer o mês antes do dia. Diga qual é a ordem das datas.',
    en: 'This file seems to put the month before the day. Say which order its dates use.',
  },
  import_invalid_balance: {
    pt: 'Escreva o saldo em horas e minutos, como 12:30 ou -04:15, até {limit} horas.',
    en: 'Write the balance in hours and minutes, as in 12:30 or -04:15, up to {limit} hours.',
  },
  import_ambiguous_balance: {
    pt: 'Este número pode estar em horas ou em minutos. Diga a unidade ou escreva como 12:30.',
    en: 'This number could be hours or minutes. Say which, or write it as 12:30.',
  },
  import_unknown_role: {
    pt: 'Use colaborador, gestor ou administrador. Se a coluna traz o cargo, indique-a como Cargo.',
    en: 'Use employee, manager or admin. If the column holds job titles, map it to Position.',
  },
  import_unknown_status: { pt: 'Use ativo ou desligado.', en: 'Use active or terminated.' },
  import_unknown_shift: {
    pt: 'Não há escala com este nome. Cadastre-a antes ou deixe a célula vazia.',
    en: 'No shift has this name. Create it first, or leave the cell empty.',
  },
  import_unknown_agreement: {
    pt: 'Não há acordo com este nome. Cadastre-o antes ou deixe a célula vazia.',
    en: 'No agreement has this name. Create it first, or leave the cell empty.',
  },
  import_unknown_regime: {
    pt: 'Use padrão, tempo parcial ou aprendiz.',
    en: 'Use standard, part-time or apprentice.',
  },
  import_unknown_sex: {
    pt: 'Use feminino ou masculino, ou deixe a célula vazia.',
    en: 'Use female or male, or leave the cell empty.',
  },
  import_invalid_percent: {
    pt: 'Escreva o adicional em porcentagem, como 50% ou 100%.',
    en: 'Write the rate as a percentage, as in 50% or 100%.',
  },
  import_invalid_days: {
    pt: 'Escreva os dias inteiros dos períodos já completos, como 30. O período em curso não entra.',
    en: 'Write the whole days of completed years, as in 30. Leave out the year under way.',
  },
  import_has_vacation_days: {
    pt: 'Esta pessoa já tem saldo inicial de {days} dias. Para corrigi-lo, abra as férias dela.',
    en: 'This person already has an opening figure of {days} days. To correct it, open their vacations.',
  },
  import_same_person: {
    pt: 'É a mesma pessoa? Este CPF é de {name}, matrícula {registration}, com admissão em {hiredOn:date}. Se for, faça a mudança no cadastro. Se não, corrija o CPF.',
    en: 'Is this the same person? This CPF belongs to {name}, registration {registration}, hired on {hiredOn:date}. If so, make the change in their record. If not, correct the CPF.',
  },
  import_may_continue: {
    pt: 'O texto parece continuar na linha {row}. Junte as duas partes ou apague aquela linha.',
    en: 'The text seems to go on in row {row}. Join the two parts, or delete that row.',
  },
  import_name_cut: {
    pt: 'O nome parece cortado. Escreva-o por inteiro ou, se estiver certo, informe-o no cadastro.',
    en: 'The name seems cut short. Write it in full or, if it is right, enter it in the person’s record.',
  },
  import_hired_far_ahead: {
    pt: 'O ano está certo? Falta mais de um ano para esta admissão.',
    en: 'Is the year right? This hiring date is over a year away.',
  },
  import_last_day_in_record: {
    pt: 'A importação não desliga administradores nem altera um último dia já informado. Deixe a célula vazia e use o cadastro da pessoa.',
    en: 'An import gives no admin a last day, and changes none that is stored. Leave the cell empty, and use the person’s record.',
  },
  import_repeated_value: {
    pt: 'Este valor também está na linha {row}. Confira de quem ele é.',
    en: 'This value is also in row {row}. Check whose it is.',
  },
  import_other_cnpj: {
    pt: 'Esta pessoa é de outro CNPJ. Importe o arquivo também naquela filial.',
    en: 'This person belongs to another CNPJ. Import the file in that branch too.',
  },
  import_leaver_row: {
    pt: 'A importação não inclui nem desliga quem saiu. Desligamentos são feitos no cadastro da pessoa.',
    en: 'An import neither adds nor deactivates leavers. Give a last day in the person’s record.',
  },
  import_has_left: {
    pt: 'Esta pessoa já saiu. Reative o cadastro ou, se for recontratação, use matrícula e admissão novas.',
    en: 'This person has left. Reactivate them or, for a rehire, use a new registration and hiring date.',
  },
  import_own_role: {
    pt: 'A importação não muda o seu próprio perfil de acesso.',
    en: 'An import does not change your own access role.',
  },
  import_closed_month: {
    pt: 'Isto alteraria dias já fechados, até {to:date}.',
    en: 'This would change days that are closed, up to {to:date}.',
  },
  import_has_opening: {
    pt: 'Esta pessoa já tem saldo inicial de {balance}. Para corrigi-lo, lance um ajuste no banco de horas.',
    en: 'This person already has an opening balance of {balance}. To correct it, post an adjustment in the time bank.',
  },
} satisfies Catalogue;

export const employeeImportMessages = { ...ofTheFile, ...ofARow };
