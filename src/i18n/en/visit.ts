export const visit = {
  hindrance: {
    not_in: {
      title: 'Clock in first',
      body: 'A visit belongs to a working day. Clock in, then start it.',
      action: 'Clock in',
    },
    out: {
      title: 'You have clocked out',
      body: 'Today is closed. You can start a visit after you clock in tomorrow.',
      action: 'See your day',
    },
    other_visit: {
      title: 'Another visit is open',
      body: 'Finish or discard the visit to {{name}} first.',
      action: 'Resume that visit',
    },
  },
  outcomes: {
    visited: { name: 'Shop visit' },
    shop_closed: { name: 'Shop closed' },
    phone_order: { name: 'Phone order' },
  },
  status: { draft: 'Not finished', in_progress: 'In progress' },
  display: { line: 'Display {{score}}/5' },
} as const;
