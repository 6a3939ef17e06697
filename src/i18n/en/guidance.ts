export const guidance = {
  title: 'Guidance',
  you: 'You',
  unknownAuthor: 'Manager',
  read: 'Read',
  notRead: 'Not read yet',
  showEarlier: 'Show earlier comments',
  unavailable: 'Earlier comments could not be loaded.',
  outdated: 'Comments cannot be updated now. Last updated {{when}}.',
  comment: {
    label: 'Add a comment',
    placeholder: 'What went well, or what to try',
    send: 'Send comment',
  },
  reply: { label: 'Reply', placeholder: 'Write to your manager', send: 'Send reply' },
  preview: {
    unread: 'Unread',
    showAll: 'Show all {{count, number}} unread',
    onShop: '{{author}} on {{shop}}',
    onReport: '{{author}} on your report of {{day}}',
    onEarlier: {
      visit: '{{author}} on an earlier visit',
      report: '{{author}} on an earlier report',
    },
    replyOnShop: '{{author}} replied on {{shop}}',
    replyOnReport: '{{author}} replied on the report of {{day}}',
  },
} as const;
