import { uploadFile } from '@prumo/core/contracts/files/files';
import { countUnreadNotices } from '@prumo/core/contracts/notices/notices';
import { getReminders } from '@prumo/core/contracts/punches/reminders';
import { getToday } from '@prumo/core/contracts/hours/today';
import { createRequest } from '@prumo/core/contracts/requests/requests';
import { Refusal } from '@prumo/core/contracts/refusal';
import { always, timesheetOf } from '@prumo/core/rules/hours/timesheet.fixtures';
import { isoOf } from '@prumo/core/time/zone';
import { punchesOf } from './punches';
import { ZONE } from './state';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const EMPTY_BANK = {
  balanceMin: 0,
  dueMin: 0,
  due: [],
  debtMin: 0,
  payableMin: 0,
  expiringSoonMin: 0,
  nextExpiryOn: null,
};

const UNREVIEWED = {
  status: 'pending',
  annulTimes: [],
  companyReason: null,
  warnings: [],
  documentType: null,
  filedByName: null,
  reviewerId: null,
  reviewerName: null,
  reviewedAt: null,
  comment: null,
  cancellable: true,
};

/** The first record sent under an id stays, and only its sender gets it back. */
function keepFirst(records, id, person, record) {
  if (!records.has(id)) records.set(id, { ...record, id, employeeId: person.id });
  if (records.get(id).employeeId !== person.id) throw new Refusal('id_reused');
  return records.get(id);
}

export const recordRoutes = new Map()
  .set(uploadFile, ({ files }, { person, query, bytes }) => {
    if (!files.has(query.id) && !bytes.includes(JPEG_START)) {
      throw new Refusal(query.purpose === 'photo' ? 'not_an_image' : 'not_a_document');
    }
    return keepFirst(files, query.id, person, { contentType: 'image/jpeg' });
  })
  .set(createRequest, ({ requests, clock }, { person, body }) =>
    keepFirst(requests, body.id, person, {
      ...UNREVIEWED,
      ...body,
      employeeName: person.name,
      endDate: body.endDate ?? body.date,
      docFileId: body.docFileId ?? null,
      createdAt: isoOf(clock.now()),
    }),
  )
  .set(getToday, (state, { person, params }) => {
    if (params.id !== person.id) throw new Refusal('access_denied');
    const punches = punchesOf(state, person);
    const timesheet = timesheetOf(state.shift, {
      zone: ZONE,
      sites: { [state.site.id]: state.site },
      parameters: always(state.parameters),
      punches: punches
        .filter(({ counted }) => counted)
        .map(({ id, at }) => ({ id, at: Date.parse(at) })),
    });
    return { timesheet, punches, validThrough: '2099-12-31', bank: EMPTY_BANK };
  })
  .set(countUnreadNotices, () => ({ count: 0 }))
  .set(getReminders, () => ({ incompleteDates: [], monthsToSign: [] }));
