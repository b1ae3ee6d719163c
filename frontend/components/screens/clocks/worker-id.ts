/** A clock's twelve places hold a PIS or a CPF of eleven. */
export const workerIdText = (workerId: string) => workerId.replace(/^0/, '');
