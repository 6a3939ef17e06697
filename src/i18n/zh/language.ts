export const language = {
  title: '语言',
  choices: { device: '跟随系统', en: 'English', es: 'Español', zh: '简体中文' },
} as const;
