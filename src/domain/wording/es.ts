export const rules = {
  required: 'Este campo es obligatorio.',
  invalid: 'Este valor no es válido.',
  wrongType: 'Debe ser de tipo {{limit}}.',
  oneOf: 'Usa uno de estos: {{limit}}.',
  tooShort: 'Usa al menos {{limit}} caracteres.',
  tooLong: 'Usa como máximo {{limit, number}} caracteres.',
  tooSmall: 'El mínimo es {{limit, number}}.',
  tooLarge: 'El máximo es {{limit, number}}.',
  tooFew: 'Indica al menos {{limit}}.',
  tooMany: 'Se permiten como máximo {{limit, number}}.',
  aboveZero: 'Ingresa un monto mayor que 0.',
  amount: 'Ingresa un monto con hasta dos decimales, como 12.50.',
  ambiguousNumber: 'Pueden ser miles o decimales. Escríbelo como 1250 o 1.25.',
  wholeNumber: 'Ingresa un número entero, solo con dígitos.',
  email: 'Ingresa un correo, como nombre@example.com.',
  phone: 'Usa solo dígitos, espacios, + y -.',
  mailedCode: 'Ingresa los 6 dígitos del correo.',
  inviteCode: 'El código de invitación tiene 8 letras y dígitos.',
  serverAddress: 'Ingresa una dirección web, como ventas.example.com.',
  id: 'Debe ser un UUID.',
  day: 'Debe ser una fecha, como 2027-01-31.',
  month: 'Debe ser un mes, como 2027-01.',
  instant: 'Debe ser una hora ISO 8601, como 2027-01-31T08:00:00Z.',
  timeZone: 'Debe ser una zona horaria, como America/Lima.',
  currency: 'Debe ser un código de moneda, como USD.',
  pin: 'Se necesita un pin, con latitud y longitud.',
  beforeStart: 'El fin no puede ser anterior al inicio.',
  tooManyDays: 'Elige un periodo de hasta {{limit, number}} días.',
  workdayLength: 'La salida debe estar dentro de las {{limit}} horas siguientes a la entrada.',
  outsideDate: 'Esta hora debe ser del {{limit}}.',
  inFuture: 'Esta hora aún no llega.',
  rangeReason: 'Indica por qué registras la llegada a más de {{limit}} m de la tienda.',
} as const;

export const problems = {
  invalid: '{{field}}: {{reason}}',
  malformed: 'No se pudo leer la solicitud.',
  too_large: 'Eso supera el límite de {{limit}}.',
  too_many_values: 'Una solicitud puede tener hasta {{limit, number}} valores JSON.',
  unauthorized: 'Inicia sesión para continuar.',
  wrong_login: 'El correo o la contraseña son incorrectos.',
  wrong_password: 'La contraseña actual es incorrecta.',
  wrong_code: 'El código es incorrecto o ya venció.',
  wrong_invite: 'El código de invitación es incorrecto, ya se usó o venció.',
  too_many_tries:
    'Demasiados intentos. Vuelve a intentarlo en $t(terms:{{unit}}, {"count": {{unitCount}} }).',
  mail_unavailable: 'El servidor no pudo enviar el correo. Inténtalo en unos minutos.',
  deactivated: 'Esta cuenta está desactivada. Consulta a tu administrador.',
  no_team: 'Primero únete a un equipo o crea uno.',
  already_in_team: 'Ya perteneces a un equipo.',
  admins_only: 'Solo un administrador puede hacer eso.',
  managers_only: 'Solo un supervisor de esta persona puede hacer eso.',
  not_found: 'Este registro, o uno que necesita, se eliminó o no tienes acceso a él.',
  no_such_route: 'No hay nada en esta dirección.',
  team_full: 'Un equipo puede tener hasta {{limit, number}} $t(terms:{{field}}).',
  reporting_loop:
    'Nadie puede ser su propio supervisor ni tener como supervisor a alguien a su cargo.',
  not_a_manager: 'Solo los supervisores y administradores pueden tener personas a cargo.',
  last_admin: 'El equipo necesita al menos un administrador activo.',
  inactive_recipient: 'No se puede reasignar nada a {{name}}: su cuenta está desactivada.',
  invite_used: 'Alguien ya se unió con esta invitación. Puedes desactivar su cuenta en Miembros.',
  currency_locked: 'No se puede cambiar la moneda porque el equipo ya tiene pedidos.',
  taken: 'El código “{{value}}” ya está en uso. Elige otro.',
  customer_has_visits: 'Este cliente tiene visitas y no se puede eliminar. Puedes archivarlo.',
  label_taken: '“{{value}}” ya está en la lista.',
  label_in_use: 'Aún hay clientes que la tienen. Elige a dónde pasan.',
  not_clocked_in: 'No hay entrada marcada el {{date}}, y una visita la necesita.',
  visit_locked: 'Esta visita ya se envió y no se puede cambiar.',
  not_an_order: 'Esta visita no tiene un pedido enviado que corregir.',
  no_waiting_orders: 'No hay pedidos en espera. Todos están en lotes anteriores.',
  replay_pending:
    'El servidor se restauró desde un respaldo. {{name}} debe abrir antes Roundbook en todos sus dispositivos, o cambiar su contraseña si ya no tiene alguno.',
  export_too_large:
    'Una exportación a Excel admite hasta {{limit, number}} filas. Elige menos días o una sola persona, o usa CSV.',
  too_many_corrections: 'Un registro se puede corregir hasta {{limit}} veces.',
  report_locked: 'El reporte del {{date}} ya se envió y no se puede cambiar.',
  plan_full: 'El plan del {{date}} puede tener hasta {{limit, number}} paradas.',
  thread_full: 'Una visita o un reporte puede tener hasta {{limit, number}} comentarios.',
  not_an_image: 'Ese archivo no es una imagen que el servidor pueda leer.',
  import_encoding:
    'Este archivo no es texto UTF-8. Guárdalo como “CSV UTF-8” o .xlsx y vuelve a intentarlo.',
  import_unreadable: 'No se puede leer este libro. Guárdalo de nuevo como .xlsx o “CSV UTF-8”.',
  import_empty: 'Este archivo está vacío.',
  import_expired:
    'Las filas con problemas se guardan una hora. Elige de nuevo el mismo archivo y descárgalas desde la vista previa.',
  import_quotes:
    'Muchas filas tienen comillas (") sin cerrar, a partir de la fila {{row}}. Guarda el archivo de nuevo desde una hoja de cálculo.',
  import_column_missing:
    'No se encontró una columna para {{field}}. Elígela entre las del archivo: {{headers}}.',
  import_column_ambiguous: 'Varias columnas podrían ser {{field}}: {{headers}}. Elige cuál usar.',
  import_column_unknown:
    'El archivo no tiene la columna “{{header}}”. Sus columnas son: {{headers}}.',
  import_too_many_rows:
    'Una importación puede tener hasta {{limit, number}} filas. Divide el archivo.',
  import_too_many_columns: 'Una importación puede tener hasta {{limit, number}} columnas.',
  import_too_many_cells:
    'Este archivo tiene demasiadas celdas. Quita las hojas y columnas que no necesites.',
  import_unpacked_size:
    'Descomprimido, este libro supera el límite de {{limit}} MB. Guarda la lista como “CSV UTF-8” o divídela.',
  photo_file_missing: 'El servidor ya no tiene el archivo de esta foto.',
  storage_full: 'El servidor no tiene espacio para fotos. Se reenviarán más tarde.',
  history_changed:
    'El servidor se restauró desde un respaldo. Reenvía el trabajo reciente y vuelve a descargar los datos.',
  unavailable: 'El servidor no puede conectarse a su base de datos. Inténtalo en un momento.',
  server_error: 'Algo falló en el servidor. Inténtalo en un momento.',
} as const;

export const mails = {
  signup: {
    subject: 'Tu código de Roundbook',
    text: 'Tu código de Roundbook es {{code}}.\n\nEs válido por {{minutes}} minutos. Si no creaste una cuenta, ignora este correo.',
  },
  signupNotice: {
    subject: 'Ya tienes una cuenta de Roundbook',
    text: 'Alguien intentó registrarse con esta dirección, que ya tiene una cuenta.\n\nSi fuiste tú, inicia sesión o restablece tu contraseña desde la pantalla de inicio de sesión. Si no, ignora este correo.',
  },
  reset: {
    subject: 'Restablece tu contraseña de Roundbook',
    text: 'Tu código para restablecer tu contraseña de Roundbook es {{code}}.\n\nEs válido por {{minutes}} minutos. Si no lo pediste, ignora este correo: tu contraseña no cambia.',
  },
  resetNotice: {
    subject: 'Ninguna cuenta de Roundbook usa esta dirección',
    text: 'Alguien pidió restablecer la contraseña de esta dirección, que no tiene cuenta.\n\nSi fuiste tú, prueba con la dirección con la que te registraste o crea una cuenta. Si no, ignora este correo.',
  },
} as const;

export const remarks = {
  codeTaken: 'Se ingresó el código {{code}} para este cliente, pero ya lo tiene otro.',
  importedPhone: 'Teléfono: {{phone}}',
} as const;

export const imports = {
  column: 'Columna {{letters}}',
  rowHeader: 'Fila de origen',
  problemHeader: 'Problema',
  invalidCell: '{{header}} “{{value}}”: {{reason}}',
  ambiguousNumber:
    'Es ambiguo: pueden ser miles o decimales, y el resto de la columna no lo aclara. Escríbelo como 1250 o 1.25.',
  coordinate: 'Usa grados decimales, como -6.2088.',
  incompletePin: 'Un pin necesita latitud y longitud.',
  boolean: 'Usa sí o no.',
  scientificNotation:
    'La hoja de cálculo acortó este código. Da formato de texto a la columna e ingrésalo de nuevo.',
  missingName: 'Falta el nombre.',
  missingPrice: 'Falta el precio de “{{name}}”.',
  unbalancedQuotes: 'Hay comillas (") fuera de lugar o sin cerrar.',
  extraCells:
    'Esta fila tiene más celdas que encabezados. Pon entre comillas el texto que contenga el separador.',
  repeatedHeader: 'Esta fila repite los encabezados.',
  totalRow: 'Esta fila parece un total.',
  repeatedRow: 'Esta fila repite la fila {{row}}.',
  repeatedCode: 'Esta fila repite “{{code}}” de la fila {{row}}.',
  ambiguousMatch: {
    customers: 'Podría ser más de uno de tus clientes. Agrega su código, o su dirección y su pin.',
    products: 'Podría ser más de uno de tus productos. Agrega su SKU.',
  },
  unknownGrade: 'El equipo no tiene la clase “{{grade}}”.',
  unknownOwner: 'El responsable “{{owner}}” no es el correo de nadie del equipo.',
  inactiveOwner: 'La cuenta del responsable {{owner}} está desactivada.',
  phoneInNotes: '“{{phone}}” no es un teléfono válido, así que pasa a las notas.',
  phoneOmitted: '“{{phone}}” no es un teléfono válido y no cabe en las notas.',
  pinKept: 'El archivo tiene otro pin. Se conserva el que se fijó en la app.',
} as const;

export const importFields = {
  code: 'Código',
  name: 'Nombre',
  contact: 'Contacto',
  phone: 'Teléfono',
  address: 'Dirección',
  lat: 'Latitud',
  lng: 'Longitud',
  category: 'Categoría',
  grade: 'Clase',
  owner: 'Correo del responsable',
  notes: 'Notas',
  archived: 'Archivado',
  sku: 'SKU',
  unit: 'Unidad',
  unitPrice: 'Precio unitario',
  active: 'Activo',
} as const;

export const terms = {
  megapixels: '{{value}} megapíxeles',
  members: 'miembros',
  customers: 'clientes',
  products: 'productos',
  categories: 'categorías',
  minutes_one: '{{count}} minuto',
  minutes_many: '{{count}} minutos',
  minutes_other: '{{count}} minutos',
  hours_one: '{{count}} hora',
  hours_many: '{{count}} horas',
  hours_other: '{{count}} horas',
} as const;

export const startingCategories = {
  Grocery: 'Abarrotes',
  Kiosk: 'Quiosco',
  Minimarket: 'Minimercado',
  Pharmacy: 'Farmacia',
  Wholesale: 'Mayorista',
} as const;
