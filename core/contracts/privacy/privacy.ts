import { endpoint } from '../endpoint';

export const downloadOwnData = endpoint({
  method: 'GET',
  path: '/me/data',
  summary: 'A ZIP of all that the company holds about the caller',
  access: 'own-data:use',
  download: true,
});

export const downloadEmployeeData = endpoint({
  method: 'GET',
  path: '/employees/:id/data',
  summary: 'The same ZIP, to hand to someone who cannot sign in',
  access: 'employees:write',
  download: true,
});
