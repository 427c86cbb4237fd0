import type { vendors as english } from '../en/vendors';

export const vendors: typeof english = {
  search: 'Buscar por tienda, dueño o correo',
  status: 'Estado',
  empty: 'Aún no hay comercios',
  emptyMessage: 'Una tienda aparece aquí cuando su dueño la envía a revisión.',
  noMatch: 'Ningún comercio coincide',
  noMatchMessage: 'Prueba con otra palabra u otro estado.',
  review: 'Revisión del comercio',
  open: (store, status) => `${store}, ${status}`,
  owner: 'Dueño',
  applied: 'Solicitud',
  rating: 'Calificación',
  ratingOutOf: (rating) => `${rating} de 5`,
  noRatings: 'Aún sin calificaciones',
  noDocuments: 'No se agregaron documentos.',
  document: (position) => `Documento ${position}`,
  moves: {
    approve: 'Aprobar',
    reject: 'Rechazar',
    suspend: 'Suspender',
    reinstate: 'Reactivar',
  },
  moved: (store, status) => `${store}: ${status}`,
  rejectTitle: (store) => `¿Rechazar ${store}?`,
  rejectHint:
    'El dueño lo verá, y podrá corregirlo y volver a enviar la solicitud.',
  suspendTitle: (store) => `¿Suspender ${store}?`,
  suspendMessage:
    'No podrá recibir pedidos ni editar su menú hasta que la reactives. Podrá terminar los pedidos que ya aceptó.',
  commission: {
    title: 'Comisión',
    label: 'Tasa de comisión (%)',
    hint: 'Se aplica a los pedidos hechos a partir de ahora.',
    invalid: 'Escribe un porcentaje de 0 a 100, como 15 o 12.5.',
    save: 'Guardar tasa',
  },
  password: {
    title: 'Contraseña del dueño',
    explanation:
      'Para un dueño que no puede iniciar sesión. Entrégasela tú: no se envía ningún correo.',
    issue: 'Crear contraseña temporal',
    confirmTitle: (email) => `¿Reemplazar la contraseña de ${email}?`,
    confirmMessage:
      'Se cerrará la sesión en todos sus dispositivos, y los pedidos no sonarán hasta que vuelva a entrar.',
    confirm: 'Reemplazar contraseña',
    issued: 'Contraseña temporal',
    shownOnce: 'Solo se muestra ahora. El dueño puede cambiarla en Perfil.',
  },
};
