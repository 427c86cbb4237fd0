import type { announcements as english } from '../en/announcements';

export const announcements: typeof english = {
  empty: 'Aún no hay anuncios',
  vendorEmptyHint: 'Aquí aparecen las novedades de la plataforma.',
  adminEmptyHint: 'Aquí verás los que envíes o programes.',
  compose: 'Nuevo anuncio',
  titleField: 'Título',
  bodyField: 'Mensaje',
  audience: 'Destinatarios',
  audiences: {
    vendors: 'Todos los comercios',
    customers: 'Todos los clientes',
    all: 'Todos',
  },
  when: 'Cuándo',
  now: 'Ahora',
  later: 'Más tarde',
  date: 'Fecha',
  time: 'Hora',
  timeHint: 'Hora de Turcas y Caicos',
  tooSoon: (minutes) =>
    `Elige una hora con al menos ${minutes} minutos de anticipación.`,
  sendNow: 'Enviar ahora',
  schedule: 'Programar',
  history: 'Enviados y programados',
  statuses: { scheduled: 'Programado', sent: 'Enviado', failed: 'Falló' },
  withdraw: 'Retirar',
  withdrawQuestion: '¿Retirar este anuncio?',
  withdrawWarning: (title) => `No se enviará “${title}”.`,
  goingOut: 'El anuncio se está enviando.',
  scheduledFor: (when) => `Programado para el ${when}.`,
};
