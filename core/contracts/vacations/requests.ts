import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';
import { problem } from '../refusal';
import { review } from '../requests/requests';
import { soldDaysField, vacation, vacationFields } from './vacations';

export const askForVacation = endpoint({
  method: 'POST',
  path: '/vacations/requests',
  summary: 'Ask for a vacation of one’s own, which is planned until it is reviewed',
  access: 'own-data:use',
  body: vacationFields
    .pick({ start: true, end: true })
    .extend({ soldDays: soldDaysField.default(0) })
    .refine(({ start, end }) => start <= end, problem('ends_before_start', 'end')),
  response: vacation,
  status: 201,
});

export const listVacationQueue = endpoint({
  method: 'GET',
  path: '/vacations/queue',
  summary: 'The vacation requests that the caller may review, soonest first',
  access: 'hours:change',
  query: pageQuery.extend({ employeeId: field.id.optional(), teamId: field.id.optional() }),
  response: pageOf(vacation),
});

export const reviewVacation = endpoint({
  method: 'POST',
  path: '/vacations/:id/review',
  summary: 'Approve a vacation request, or reject it with a comment',
  access: 'hours:change',
  body: review,
  response: vacation,
  previewable: true,
});

export const withdrawVacationRequest = endpoint({
  method: 'POST',
  path: '/vacations/:id/cancel',
  summary: 'Cancel one’s own pending vacation request',
  access: 'own-data:use',
  response: vacation,
});
