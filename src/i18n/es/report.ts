export const report = {
  draft: 'se guarda al escribir',
  submitted: 'Enviado',
  locked: 'Ya no se puede cambiar.',
  countedAt: 'Cifras al corte: {{time}}, {{day}}',
  visits: 'Visitas del día',
  fields: { summary: 'Resumen', problems: 'Problemas', tomorrow: 'Plan de mañana' },
  prompts: {
    summary: '¿Cómo te fue hoy?',
    problems: '¿Qué se complicó?',
    tomorrow: '¿A quién verás y para qué?',
  },
  blank: 'Sin texto',
  submit: 'Enviar',
  done: 'Reporte enviado',
  confirm: {
    title: '¿Enviar este reporte?',
    locks: 'Después no podrás cambiar el texto ni las cifras.',
    action: 'Enviar y cerrar',
  },
  visitOpen: 'Tu visita a {{shop}} sigue abierta y no cuenta hasta que la cierres.',
  stillIn: 'Aún no marcas salida. Lo que hagas después de enviar no contará en este reporte.',
  refused: 'El servidor rechazó este reporte. {{reason}}',
  neverSubmitted:
    'Este borrador nunca se envió. Un reporte se puede escribir el mismo día o el siguiente.',
  none: {
    title: 'No hay reporte de este día',
    body: 'Un reporte se puede escribir el mismo día o el siguiente.',
  },
  unavailable: 'No se pudo abrir el reporte',
} as const;
