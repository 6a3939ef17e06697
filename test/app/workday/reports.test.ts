import { describe, expect } from 'vitest';
import { clockIn } from '../../../src/services/attendance/actions';
import type { Book } from '../../../src/services/book';
import { saveReportDraft, submitReport } from '../../../src/services/reports/actions';
import { isReportEditable, readOwnReport } from '../../../src/services/reports/reads';
import { feedOf, save } from '../../support/calls';
import { restartPhone } from '../../support/people';
import { at, TODAY, TOMORROW } from '../../support/samples';
import { FIX, test } from './fixtures';

const TEXT = { summary: 'Two good orders', problems: 'Rain', tomorrow: 'The north side' };

const loadReport = (book: Book) => book.db.read((sql) => readOwnReport(sql, book.userId, TODAY));

test('a draft survives a restart', async ({ scenario }) => {
  await saveReportDraft(scenario.book, TODAY, TEXT);
  const { book } = await restartPhone(scenario);
  expect(await loadReport(book)).toMatchObject({ submitted: null, text: TEXT });
});

test('a submitted report keeps its counts after a later visit', async ({
  scenario: { book, clock, addVisit },
}) => {
  await clockIn(book, FIX);
  await addVisit();
  clock.set(at('12:00'));
  await submitReport(book, TODAY, TEXT);
  clock.set(at('13:00'));
  await addVisit();
  expect((await loadReport(book)).submitted).toMatchObject({
    visits: 1,
    orderTotal: '37.50',
    hours: 4,
    countedAt: at('12:00'),
  });
});

test('a second submission does not change the text', async ({ scenario: { book } }) => {
  await submitReport(book, TODAY, TEXT);
  await submitReport(book, TODAY, { ...TEXT, summary: 'Changed' });
  expect((await loadReport(book)).submitted).toMatchObject(TEXT);
});

test('a report submitted offline syncs after reconnecting', async ({
  scenario: { book, device, rep },
}) => {
  device.line.fail('unreachable');
  await submitReport(book, TODAY, TEXT);
  await book.sync.run();
  device.line.mend();
  await book.sync.runAll();
  expect((await feedOf(rep)).reports).toMatchObject([{ ...TEXT, status: 'submitted' }]);
});

test("yesterday's report marks auto-closed hours as unconfirmed", async ({
  scenario: { book, clock },
}) => {
  await clockIn(book, FIX);
  clock.set(at('07:00', TOMORROW));
  await submitReport(book, TODAY, TEXT);
  expect((await loadReport(book)).submitted).toMatchObject({ hoursUnconfirmed: true });
});

test('a summary of 4,001 characters is rejected and stays a draft', async ({
  scenario: { book },
}) => {
  const text = { ...TEXT, summary: 'x'.repeat(4_001) };
  await saveReportDraft(book, TODAY, text);
  await expect(submitReport(book, TODAY, text)).rejects.toThrow(/summary/);
  expect(await loadReport(book)).toMatchObject({ submitted: null, text });
});

test.for([
  { today: '2027-01-20', isEditable: false },
  { today: '2027-01-21', isEditable: true },
  { today: '2027-01-22', isEditable: true },
  { today: '2027-01-23', isEditable: false },
])(
  'isReportEditable is $isEditable on $today for the draft of 21 January',
  async ({ today, isEditable }, { scenario: { book } }) => {
    expect(isReportEditable(await loadReport(book), today)).toBe(isEditable);
  },
);

describe('a submission that the backend rejects', () => {
  test.beforeEach(async ({ scenario: { book, rep } }) => {
    await save(rep, 'reports', { date: TODAY, summary: 'From another device' });
    await submitReport(book, TODAY, TEXT);
    await book.sync.run();
  });

  test('keeps its text and exposes the error message', async ({ scenario: { book } }) => {
    expect(await loadReport(book)).toMatchObject({
      text: TEXT,
      syncErrorMessage: expect.any(String),
    });
  });

  test('stays editable after the report window', async ({ scenario: { book } }) => {
    expect(isReportEditable(await loadReport(book), '2027-01-30')).toBe(true);
  });
});
