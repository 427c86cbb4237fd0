import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  channels: {
    new_order: 'Pedidos nuevos',
    cancelled: 'Pedidos cancelados',
    warning: 'Avisos de pedidos sin atender',
    messages: 'Mensajes y anuncios',
    standby: 'En espera de pedidos',
  },
  notices: {
    newOrder: (number) => `Nuevo pedido #${number}`,
    stillWaiting: (number) => `El pedido #${number} sigue esperando`,
    cancelled: (number) => `Se canceló el pedido #${number}`,
    items: (count) => (count === 1 ? '1 producto' : `${count} productos`),
    stillPaused: (store) => `${store} sigue en pausa`,
    stillPausedBody: 'Es hora de abrir. Reabre para recibir pedidos.',
    pausedItself: (store) => `${store} se pausó automáticamente`,
    pausedBecause: {
      no_device: 'Ningún dispositivo estaba atento a los pedidos.',
      timed_out: 'Dos pedidos seguidos quedaron sin respuesta.',
    },
    signedOut: 'Sesión cerrada: los pedidos no sonarán aquí',
    signedOutBody: 'Inicia sesión de nuevo para seguir recibiendo pedidos.',
    away: 'Abre la app para seguir recibiendo pedidos',
    awayBody: 'Los pedidos nuevos no están llegando a este dispositivo.',
    test: 'Alerta de prueba',
    testBody: 'Este dispositivo recibe las alertas.',
  },
  standby: {
    listening: 'En espera de pedidos',
    reconnecting: 'Reconectando: los pedidos no llegan a este dispositivo',
    muted: 'Las notificaciones de pedidos están desactivadas',
  },
  bar: {
    waiting: (count) =>
      count === 1 ? '1 pedido nuevo' : `${count} pedidos nuevos`,
    openNext: 'Abrir el siguiente',
    silence: 'Silenciar',
    silenced: 'En silencio por un minuto',
    start: 'Empezar a recibir pedidos',
    soundOff: 'Esta pestaña aún no puede sonar',
  },
  permission: {
    refused: 'Las notificaciones están bloqueadas',
    undecided: 'Aún no has permitido las notificaciones',
    unsupported: 'Este navegador no puede mostrar notificaciones',
    consequence: 'No verás avisos mientras la app esté en segundo plano.',
    browserSteps:
      'Haz clic en el ícono a la izquierda de la barra de direcciones, abre la configuración del sitio y permite las notificaciones.',
    browserNeeds:
      'Mantén abierta esta pestaña. Las notificaciones requieren una dirección https y, en iPhone o iPad, “Agregar a inicio”.',
    openSettings: 'Abrir configuración',
    allow: 'Permitir notificaciones',
  },
  turnedOff: {
    title: 'Las notificaciones de pedidos están desactivadas',
    message: 'Los pedidos siguen sonando mientras la app esté abierta.',
    change: 'Abrir Perfil',
  },
  check: {
    title: 'Revisión de alertas',
    thisDevice: 'Este dispositivo',
    connection: 'Conexión',
    sound: 'Sonido',
    notifications: 'Notificaciones',
    battery: 'Ahorro de batería',
    ready: 'Listo',
    off: 'Desactivado',
    permissions: {
      refused: 'Bloqueadas',
      undecided: 'Falta el permiso',
      unsupported: 'No disponibles',
    },
    soundSteps: 'Presiona el botón al pie de la pantalla para activarlo.',
    exempt: 'Sin restricciones',
    restricted: 'Puede detener las alertas',
    batterySteps:
      'Busca esta app en la lista y elige “No optimizar” o “Sin restricciones”.',
    keepOpen:
      'Un iPhone o iPad solo recibe pedidos mientras esta app está en pantalla.',
    sendTest: 'Enviar una alerta de prueba',
    testHint:
      'Suena en todos los dispositivos conectados. Si no oyes nada, sube el volumen.',
    testArrived: 'La alerta de prueba llegó a este dispositivo.',
    testAwaited: 'Enviada. Aún no llega a este dispositivo.',
    otherDevices: 'Tus otros dispositivos',
    noOtherDevices:
      'Ninguno. Inicia sesión en otro dispositivo y sonarán los dos.',
    unknownDevice: 'Dispositivo desconocido',
    signedIn: (when) => `Inicio de sesión: ${when}`,
    deviceStates: {
      listening: 'Atento',
      muted: 'Silenciado',
      offline: 'Sin conexión',
    },
  },
  autoPause: {
    title: 'Pausa automática',
    pause_when_unheard: {
      label: 'Pausar si ningún dispositivo está atento',
      hint: 'A los 5 minutos. La tienda reabre cuando vuelve un dispositivo.',
    },
    pause_after_timeouts: {
      label: 'Pausar tras dos pedidos sin respuesta',
      hint: 'Cuando vencen dos seguidos. Sigue en pausa hasta que reabras.',
    },
  },
  unheard: {
    title: (count) =>
      count === 1
        ? '1 tienda abierta no tiene ningún dispositivo atento'
        : `${count} tiendas abiertas no tienen ningún dispositivo atento`,
    since: (when) => `desde: ${when}`,
    call: 'Llamar',
    callStore: (store) => `Llamar a ${store}`,
    showAll: 'Ver todas',
    showFewer: 'Ver menos',
    failed: 'No se puede comprobar qué tiendas tienen un dispositivo atento.',
  },
};
