export const guidance = {
  title: 'Comentarios',
  you: 'Tú',
  unknownAuthor: 'Supervisor',
  read: 'Leído',
  notRead: 'Aún sin leer',
  showEarlier: 'Ver comentarios anteriores',
  unavailable: 'No se pudieron cargar los comentarios anteriores.',
  outdated: 'No se pueden actualizar los comentarios. Última actualización: {{when}}.',
  comment: {
    label: 'Agregar un comentario',
    placeholder: 'Qué salió bien o qué probar',
    send: 'Enviar comentario',
  },
  reply: { label: 'Responder', placeholder: 'Escribe a tu supervisor', send: 'Enviar respuesta' },
  preview: {
    unread: 'Sin leer',
    showAll: 'Ver los {{count, number}} sin leer',
    onShop: '{{author}} sobre {{shop}}',
    onReport: '{{author}} sobre tu reporte del {{day}}',
    onEarlier: {
      visit: '{{author}} sobre una visita anterior',
      report: '{{author}} sobre un reporte anterior',
    },
    replyOnShop: '{{author}} respondió sobre {{shop}}',
    replyOnReport: '{{author}} respondió sobre el reporte del {{day}}',
  },
} as const;
