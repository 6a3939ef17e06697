// The names and free text used by the sample data.
const splitList = (text: string): string[] => text.split(/,\s*/);

export const FEMALE_NAMES =
  splitList(`Ani, Ayu, Citra, Dian, Endang, Fitri, Indah, Lina, Mega, Nur, Ratna,
  Siti, Tini, Wati, Wulan, Yanti`);
export const MALE_NAMES =
  splitList(`Agus, Asep, Bambang, Dedi, Fajar, Hadi, Hendra, Imam, Joko, Rahmat, Rudi,
  Slamet, Teguh, Ujang, Wahyu, Yusuf`);

export const SHOP_NAME_WORDS =
  splitList(`Abadi, Amanah, Anggrek, Bahagia, Barokah, Berkah, Bintang, Cahaya,
  Damai, Delima, Fajar, Gemilang, Harapan, Harum, Intan, Jaya, Karya, Kencana, Lancar, Laris, Maju,
  Makmur, Mandiri, Mekar, Melati, Mentari, Mitra, Mulia, Murni, Mutiara, Pelangi, Permata, Prima,
  Purnama, Rejeki, Rukun, Sahabat, Segar, Sehat, Sejahtera, Sentosa, Setia, Sinar, Subur, Sumber,
  Surya, Teratai, Utama`);

export const SHOP_NOTES = [
  'Deliver to the side door.',
  'The owner is in before 11:00; after that her son takes orders.',
  'Closed for an hour at midday on Fridays.',
  'No room for a van. Park at the corner.',
  'Wants the order reference on every delivery note.',
  'Small store room, so little and often.',
  'Call ahead in the school holidays.',
];

export const VISIT_SUMMARIES = {
  order: [
    'Usual order. Tidied the shelf and moved older stock to the front.',
    'Selling well since the weekend. Delivery wanted before noon.',
    'Got a second facing at eye level.',
    'Put up the new price strip. The owner asked about smaller packs.',
    'Busy shop, quick order at the till.',
    'A rival is offering a free case with ten. Kept our space for now.',
    '',
  ],
  noOrder: [
    'Enough stock until next week.',
    'The owner was out and the staff cannot order.',
    'Cash is short this week. Will order next time.',
  ],
  closed: [
    'Shutters down. A neighbour says they are back tomorrow.',
    'Closed for a family wedding.',
  ],
  phone: ['The owner rang with the order before leaving for the market.', 'Ordered by phone.'],
  first: ['First visit. Left a price list and took a trial order.'],
};

export const OUT_OF_RANGE_REASONS = [
  'Met the owner at their store room down the road.',
  'Street closed for roadworks, so the owner came to meet me.',
  'The owner was at their market stall today.',
];

export const SKIP_REASONS = [
  'The owner asked me to come next week.',
  'Street flooded.',
  'Closed for stocktaking.',
];

export const EXPENSES = [
  { type: 'travel', note: 'Parking', minCents: 50, maxCents: 150 },
  { type: 'travel', note: 'Fuel', minCents: 300, maxCents: 650 },
  { type: 'gift', note: 'Samples for the staff', minCents: 200, maxCents: 600 },
  { type: 'promotion', note: 'End shelf for a week', minCents: 800, maxCents: 2000 },
  { type: 'other', note: 'Printed price labels', minCents: 100, maxCents: 300 },
] as const;

export const REPORT_REMARKS = [
  'Drinks are moving faster with the hot weather.',
  'Most shelves were in good shape.',
  'Quiet morning, better after lunch.',
  'Several owners asked about the next promotion.',
];

export const REPORT_PROBLEMS = [
  'Heavy rain cost me about an hour.',
  'Two shops said that the last delivery came a day late.',
  'A rival is undercutting us on cooking oil.',
  'I am out of price strips.',
];

export const REPORT_NEXT_DAY_PLANS = [
  'The usual round, starting with the furthest shop.',
  'Follow up the shops that did not order.',
  'Collect samples at the depot, then the usual round.',
  'Look for new shops near the station.',
];

export const GUIDANCE_REPLIES = [
  'Will do, thank you.',
  'Understood. I will let you know how it goes.',
  'Noted. Can we talk it over at the depot?',
];

export const GUIDANCE = {
  visit: [
    'Ask for the end shelf next time.',
    'Good work. Offer them the coconut milk too.',
    'Please photograph the whole shelf, with the prices showing.',
    'They could take a bigger order before the holiday. Try it next visit.',
  ],
  report: [
    'Good day. Keep the A shops at the start of the round.',
    'Thanks. Call me before you set out and we will go over the week.',
    'Try to add one new shop this week.',
  ],
};
