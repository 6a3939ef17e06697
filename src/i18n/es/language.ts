export const language = {
  title: 'Idioma',
  choices: { device: 'El del dispositivo', en: 'English', es: 'Español', zh: '简体中文' },
} as const;
