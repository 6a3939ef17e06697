import { IMPORT_HEADERS } from '../imports';

/** What is wrong with one field. Shown under a form's field, and after the field's name in a refusal. */
export const rules = {
  required: 'This is required.',
  invalid: 'This is not valid.',
  wrongType: 'This must be of type {{limit}}.',
  oneOf: 'Use one of: {{limit}}.',
  tooShort: 'Use at least {{limit}} characters.',
  tooLong: 'Use at most {{limit, number}} characters.',
  tooSmall: 'The least allowed is {{limit, number}}.',
  tooLarge: 'The most allowed is {{limit, number}}.',
  tooFew: 'Give at least {{limit}}.',
  tooMany: 'At most {{limit, number}} are allowed.',
  aboveZero: 'Enter an amount above 0.',
  amount: 'Enter an amount with at most two decimals, such as 12.50.',
  ambiguousNumber: 'This could be thousands or decimals. Type it like 1250 or 1.25.',
  wholeNumber: 'Enter a whole number, in digits only.',
  email: 'Enter an email address, such as name@example.com.',
  phone: 'Use only digits, spaces, + and -.',
  mailedCode: 'Enter the 6 digits from the email.',
  inviteCode: 'An invite code has 8 letters and digits.',
  serverAddress: 'Enter a web address, such as sales.example.com.',
  id: 'This must be a UUID.',
  day: 'This must be a date, such as 2027-01-31.',
  month: 'This must be a month, such as 2027-01.',
  instant: 'This must be an ISO 8601 time, such as 2027-01-31T08:00:00Z.',
  timeZone: 'This must be a time zone, such as Asia/Jakarta.',
  currency: 'This must be a currency code, such as USD.',
  pin: 'A pin is required, with both latitude and longitude.',
  beforeStart: 'The end cannot come before the start.',
  tooManyDays: 'Choose a period of at most {{limit, number}} days.',
  workdayLength: 'The clock-out must be within {{limit}} hours of the clock-in.',
  outsideDate: 'This time must be on {{limit}}.',
  inFuture: 'This time has not come yet.',
  rangeReason: 'Give a reason for checking in more than {{limit}} m from the shop.',
} as const;

/** Why the server turned a request down, by the `code` of its answer. */
export const problems = {
  invalid: '{{field}}: {{reason}}',
  malformed: 'The request could not be read.',
  too_large: 'That is over the limit of {{limit}}.',
  too_many_values: 'One request can have at most {{limit, number}} JSON values.',
  unauthorized: 'Sign in to go on.',
  wrong_login: 'The email or the password is wrong.',
  wrong_password: 'The current password is wrong.',
  wrong_code: 'That code is wrong or has expired.',
  wrong_invite: 'That invite code is wrong, used or expired.',
  too_many_tries: 'Too many tries. Try again in $t(terms:{{unit}}, {"count": {{unitCount}} }).',
  mail_unavailable: 'The server could not send the email. Try again in a few minutes.',
  deactivated: 'This account has been deactivated. Ask your admin.',
  no_team: 'Join or create a team first.',
  already_in_team: 'You already belong to a team.',
  admins_only: 'Only an admin can do that.',
  managers_only: 'Only a manager of this person can do that.',
  not_found: 'This record, or one that it needs, was removed or is not yours to see.',
  no_such_route: 'There is nothing at this address.',
  team_full: 'A team can have at most {{limit, number}} $t(terms:{{field}}).',
  reporting_loop: 'People cannot report to themselves or to someone below them.',
  not_a_manager: 'Only managers and admins can have people reporting to them.',
  last_admin: 'The team needs at least one active admin.',
  inactive_recipient: 'Nothing can be handed to {{name}}, who is deactivated.',
  invite_used: 'Someone has already joined with this invite. You can deactivate them in Members.',
  currency_locked: 'The currency cannot be changed, because the team already has orders.',
  taken: 'The code “{{value}}” is already in use. Choose another.',
  customer_has_visits: 'This customer has visits and cannot be deleted. Archive it instead.',
  label_taken: '“{{value}}” is already in the list.',
  label_in_use: 'Customers still have it. Choose where they go.',
  not_clocked_in: 'There is no clock-in on {{date}}, and a visit needs one.',
  visit_locked: 'This visit is submitted and cannot be changed.',
  not_an_order: 'This visit has no submitted order to correct.',
  no_waiting_orders: 'No orders are waiting. They are all in earlier batches.',
  replay_pending:
    'The server was restored from a backup. {{name}} must first open Roundbook on all their devices, or change their password if one is gone.',
  export_too_large:
    'An Excel export holds at most {{limit, number}} rows. Choose fewer days or one person, or use CSV.',
  too_many_corrections: 'A record can be corrected at most {{limit}} times.',
  report_locked: 'The report for {{date}} is submitted and cannot be changed.',
  plan_full: 'The plan for {{date}} can have at most {{limit, number}} stops.',
  thread_full: 'A visit or a report can have at most {{limit, number}} comments.',
  not_an_image: 'That file is not a picture that the server can read.',
  import_encoding: 'This file is not UTF-8 text. Save it as “CSV UTF-8” or .xlsx, then try again.',
  import_unreadable: 'This workbook cannot be read. Save it again as .xlsx or “CSV UTF-8”.',
  import_empty: 'This file is empty.',
  import_expired:
    'Problem rows are kept for an hour. Choose the same file again, and download them from its preview.',
  import_quotes:
    'Many rows have a quotation mark (") without its pair, starting at row {{row}}. Save the file again from a spreadsheet.',
  import_column_missing:
    'No column was found for {{field}}. Choose it from the file’s columns: {{headers}}.',
  import_column_ambiguous: 'Several columns could be {{field}}: {{headers}}. Choose which to use.',
  import_column_unknown: 'The file has no column “{{header}}”. Its columns are: {{headers}}.',
  import_too_many_rows: 'One import can have at most {{limit, number}} rows. Split the file.',
  import_too_many_columns: 'One import can have at most {{limit, number}} columns.',
  import_too_many_cells:
    'This file has too many cells to read. Remove the sheets and columns that you don’t need.',
  import_unpacked_size:
    'This workbook unpacks to more than the limit of {{limit}} MB. Save the list as “CSV UTF-8”, or split it.',
  photo_file_missing: 'The server no longer has this photo’s file.',
  storage_full: 'The server has no room for photos. They will be sent again later.',
  history_changed:
    'The server was restored from a backup. Send recent work again, then pull afresh.',
  unavailable: 'The server cannot reach its database. Try again shortly.',
  server_error: 'Something went wrong on the server. Try again shortly.',
} as const;

/** What the server mails. Nothing that a stranger typed goes into a mail. */
export const mails = {
  signup: {
    subject: 'Your Roundbook code',
    text: 'Your Roundbook code is {{code}}.\n\nIt works for {{minutes}} minutes. If you did not sign up, ignore this email.',
  },
  signupNotice: {
    subject: 'You already have a Roundbook account',
    text: 'Someone tried to sign up with this address, which already has an account.\n\nIf it was you, sign in, or reset your password from the Sign in screen. Otherwise ignore this email.',
  },
  reset: {
    subject: 'Reset your Roundbook password',
    text: 'Your code to reset your Roundbook password is {{code}}.\n\nIt works for {{minutes}} minutes. If you did not ask for it, ignore this email: your password stays as it is.',
  },
  resetNotice: {
    subject: 'No Roundbook account has this address',
    text: 'Someone asked to reset the password for this address, which has no account.\n\nIf it was you, try the address that you signed up with, or sign up. Otherwise ignore this email.',
  },
} as const;

/** What the server adds to a customer's notes. */
export const remarks = {
  codeTaken: 'Code {{code}} was entered for this customer, but another customer has it.',
  importedPhone: 'Phone: {{phone}}',
} as const;

/** What an import says about a row, and the headers that it adds. */
export const imports = {
  column: 'Column {{letters}}',
  rowHeader: 'Source row',
  problemHeader: 'Problem',
  invalidCell: '{{header}} “{{value}}”: {{reason}}',
  ambiguousNumber:
    'This is ambiguous: it could be thousands or decimals, and the rest of the column does not say which. Write it like 1250 or 1.25.',
  coordinate: 'Use decimal degrees, such as -6.2088.',
  incompletePin: 'A pin needs both latitude and longitude.',
  boolean: 'Use yes or no.',
  scientificNotation:
    'A spreadsheet has shortened this code. Format the column as text and enter it again.',
  missingName: 'The name is missing.',
  missingPrice: 'The price of “{{name}}” is missing.',
  unbalancedQuotes: 'A quotation mark (") is out of place or has no pair.',
  extraCells:
    'This row has more cells than there are headers. Put quotation marks around text that contains the separator.',
  repeatedHeader: 'This row repeats the headers.',
  totalRow: 'This row looks like a total.',
  repeatedRow: 'This row repeats row {{row}}.',
  repeatedCode: 'This row repeats “{{code}}” from row {{row}}.',
  ambiguousMatch: {
    customers:
      'This could be more than one of your customers. Add its code, or its address and pin.',
    products: 'This could be more than one of your products. Add its SKU.',
  },
  unknownGrade: 'The team has no grade “{{grade}}”.',
  unknownOwner: 'The owner “{{owner}}” is not the email address of anyone in the team.',
  inactiveOwner: 'The owner {{owner}} has been deactivated.',
  phoneInNotes: '“{{phone}}” is not a valid phone number, so it goes in the notes.',
  phoneOmitted: '“{{phone}}” is not a valid phone number, and the notes have no room for it.',
  pinKept: 'The file has a different pin. The pin that was set in the app stays.',
} as const;

/** The name of each import field. */
export const importFields = { ...IMPORT_HEADERS.customers, ...IMPORT_HEADERS.products } as const;

/** Words that `problems` nest with `$t()`. */
export const terms = {
  megapixels: '{{value}} megapixels',
  members: 'members',
  customers: 'customers',
  products: 'products',
  categories: 'categories',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
} as const;

/** The name of each of `STARTING_CATEGORIES`. */
export const startingCategories = {
  Grocery: 'Grocery',
  Kiosk: 'Kiosk',
  Minimarket: 'Minimarket',
  Pharmacy: 'Pharmacy',
  Wholesale: 'Wholesale',
} as const;
