export const device = {
  otherTab: {
    title: 'Roundbook está abierto en otra pestaña',
    body: 'Continúa allí, o cierra esa pestaña y Roundbook se abrirá aquí.',
  },
  insecure: {
    title: 'Roundbook necesita una dirección segura',
    body: 'El navegador solo guarda tu trabajo y permite la ubicación y la cámara con HTTPS. Pide a tu administrador la dirección que empieza con https://.',
  },
} as const;
