export const device = {
  otherTab: {
    title: 'Roundbook 已在另一个标签页打开',
    body: '请在那里继续；关闭该标签页后，Roundbook 会自动在这里打开。',
  },
  insecure: {
    title: 'Roundbook 需要安全地址',
    body: '浏览器仅在 HTTPS 下才能保存数据、使用定位和相机。请向管理员索取以 https:// 开头的地址。',
  },
} as const;
