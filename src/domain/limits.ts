/** The stated limits. Past one, the answer is a quick refusal that names it. */
export const LIMITS = {
  members: 2_000,
  customers: 200_000,
  products: 20_000,
  categories: 200,
  visitIntervalDays: 365,
  linesPerVisit: 500,
  correctionsPerRecord: 20,
  stopsPerDay: 100,
  planQueryDays: 62,
  handoverChunk: 500,
  xlsxExportRows: 50_000,
  entriesPerReceipt: 500,
  displayPhotos: 6,
  commentsPerThread: 200,
  quantity: 99_999,
  expense: '100000.00',
  amount: '999999999999.99',
  name: 80,
  code: 40,
  address: 300,
  freeText: 4_000,
  pushRecords: 500,
  pushBytes: 5 * 1024 * 1024,
  jsonValues: 500_000,
  pingsPerRecord: 500,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 40_000_000,
  importRows: 100_000,
  importColumns: 500,
  importUnpackedBytes: 80 * 1024 * 1024,
  importBytes: 25 * 1024 * 1024,
} as const;

/** How many days of the user's own records a phone carries. */
export const LOCAL_HISTORY_DAYS = 90;

export const PHOTO_LONG_SIDE = 1_280;
