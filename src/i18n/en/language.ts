export const language = {
  title: 'Language',
  choices: { device: 'Same as this device', en: 'English', es: 'Español', zh: '简体中文' },
} as const;
