export const guidance = {
  title: '点评',
  you: '你',
  unknownAuthor: '主管',
  read: '已读',
  notRead: '未读',
  showEarlier: '查看更早的点评',
  unavailable: '无法加载更早的点评。',
  outdated: '暂时无法更新点评。上次更新：{{when}}。',
  comment: {
    label: '添加点评',
    placeholder: '哪里做得好，还可以怎么做',
    send: '发送点评',
  },
  reply: { label: '回复', placeholder: '给主管留言', send: '发送回复' },
  preview: {
    unread: '未读',
    showAll: '查看全部 {{count, number}} 条未读',
    onShop: '{{author}}点评了{{shop}}',
    onReport: '{{author}}点评了你{{day}}的日报',
    onEarlier: {
      visit: '{{author}}点评了之前的拜访',
      report: '{{author}}点评了之前的日报',
    },
    replyOnShop: '{{author}}回复了{{shop}}的点评',
    replyOnReport: '{{author}}回复了{{day}}的日报点评',
  },
} as const;
