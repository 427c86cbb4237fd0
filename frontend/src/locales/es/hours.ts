import type { hours as english } from '../en/hours';

/** One o'clock is singular: "la 1:30 PM", but "las 2:00 PM". */
const theHour = (time: string) =>
  `${time.startsWith('1:') ? 'la' : 'las'} ${time}`;
const on = (time: string, day?: string) =>
  `${day ? `el ${day} ` : ''}a ${theHour(time)}`;

export const hours: typeof english = {
  sentence: {
    pending: 'En espera de aprobación',
    rejected: 'No aprobada',
    suspended: 'Suspendida',
    unconfirmed: 'Estado sin confirmar',
    alwaysOpen: 'Abierto las 24 horas',
    openUntil: (time, day) =>
      `Abierto hasta ${day ? on(time, day) : theHour(time)}`,
    noHours: 'Define tu horario',
    closed: 'Cerrado',
    closedFor: (label) => `Cerrado por ${label}`,
    opens: (time, day) => `abre ${on(time, day)}`,
    paused: 'En pausa',
    back: (time, day) => `vuelve ${on(time, day)}`,
    untilReopened: 'En pausa hasta que reabras',
    automatic: 'En pausa automática',
    byAdmin: 'En pausa por un administrador',
  },
  bar: {
    label: 'Disponibilidad',
    pause: 'Pausar',
    change: 'Cambiar la pausa',
    reopen: 'Reabrir',
    reopenAll: 'Reabrir todas',
    endOwnPause: 'Quitar mi pausa',
    busy: 'Ocupado',
    setHours: 'Definir horario',
    left: (countdown) => `Quedan ${countdown}`,
    endsWhileClosed: (when) => `La pausa termina fuera de tu horario (${when})`,
    busyUntil: (minutes, time) =>
      `Ocupado: +${minutes} min hasta ${theHour(time)}`,
    unconfirmed: 'Ya debía cambiar. Esperando al servidor.',
    suspended: 'Sin pedidos nuevos. Escribe a soporte desde Chats.',
    noHours: 'Hasta entonces, los clientes no pueden pedir.',
    no_device: 'Ningún dispositivo estaba atento a los pedidos.',
    timed_out: 'Dos pedidos seguidos quedaron sin respuesta.',
  },
  pause: {
    title: 'Pausar pedidos',
    intro:
      'Durante la pausa, los clientes no pueden pedir. Los pedidos que ya están en el tablero siguen ahí.',
    scope: 'Tiendas que se pausan',
    allStores: 'Todas mis tiendas',
    minutes: (count) => `${count} min`,
    nextOpening: 'Hasta la próxima apertura',
    reopened: 'Hasta que yo reabra',
  },
  busy: {
    title: 'Modo ocupado',
    intro: (minutes) =>
      `Sigue recibiendo pedidos con más tiempo de preparación. Los clientes lo ven, y termina solo después de ${minutes} minutos.`,
    add: (minutes) => `+${minutes} min`,
    end: 'Terminar el modo ocupado',
  },
  ranges: {
    kind: 'Apertura',
    closed: 'Cerrado',
    someHours: 'Abierto',
    allDay: '24 horas',
    opens: 'Abre',
    closes: 'Cierra',
    field: (day, field, second) =>
      `${day}: ${field}${second ? ', segundo turno' : ''}`,
    nextDay: (time) => `hasta ${theHour(time)} del día siguiente`,
    nextDayShort: 'día sig.',
    add: 'Agregar un segundo turno',
    remove: (position) => `Quitar el turno ${position}`,
    problems: {
      too_many: 'Un día tiene dos turnos como máximo.',
      overlap: 'Se cruza con el otro turno del día.',
    },
  },
  week: {
    title: 'Horario semanal',
    intro: 'Toca un día para cambiarlo. Todo está en la hora de las islas.',
    axis: ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM'],
    check: 'Revisa estas horas',
    copy: 'Copiar a otros días',
    copyTo: 'Copiar a',
    everyDay: 'Todos los días',
    confirmCopy: 'Copiar',
  },
  special: {
    title: 'Horarios especiales',
    empty:
      'Cierra por un feriado, o abre a otras horas, sin cambiar tu semana.',
    add: 'Agregar',
    addTitle: 'Agregar horario especial',
    editTitle: 'Cambiar horario especial',
    label: 'Etiqueta',
    labelExample: 'Navidad',
    first: 'Primer día',
    last: 'Último día',
    replaces:
      'Esto reemplaza el horario especial que ya tienen algunas de estas fechas.',
    save: 'Guardar horario especial',
    remove: (name) => `Quitar ${name}`,
    removeTitle: '¿Quitar este horario especial?',
    removeMessage: (dates) => `Se aplicará tu horario semanal: ${dates}.`,
    confirmRemove: 'Quitar',
  },
  preview: {
    title: (days) => `Próximos ${days} días`,
    today: 'Hoy',
    unsaved: 'Guarda tu horario semanal para verlo aquí.',
  },
  details: {
    title: 'Datos de la tienda',
    name: 'Nombre de la tienda',
    address: 'Dirección',
    phone: 'Teléfono de contacto',
    logo: 'Logo',
    minOrder: 'Pedido mínimo ($)',
    minOrderHint: 'Sin contar el envío. Escribe 0 si no hay mínimo.',
    prep: 'Preparación habitual (minutos)',
    prepHint: 'Se sugiere al aceptar un pedido.',
  },
  settings: {
    save: 'Guardar cambios',
    discard: 'Descartar',
    checkHours: 'Hay horas que corregir antes de guardar.',
  },
  switcher: {
    stores: 'Tus tiendas',
    open: (name) => `Cambiar de tienda. Ahora: ${name}`,
    add: 'Agregar una tienda',
  },
  admin: {
    title: 'Recepción de pedidos',
    pauseStore: 'Pausar esta tienda',
    pauseIsland: 'Pausar una isla',
    island: 'Isla',
    chooseIsland: 'Elige una isla.',
    reason: 'Motivo',
    reasonHint: 'Los vendedores lo ven y no pueden quitar la pausa.',
    reasonExample: 'Aviso de tormenta tropical',
    confirm: 'Pausar pedidos',
    lift: 'Quitar la pausa',
    islandPaused: (island) => `Los pedidos están en pausa en ${island}`,
    ownerPaused: 'En pausa por su dueño',
    noHours: 'Aún sin horario',
  },
};
