import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  email: 'Correo',
  password: 'Contraseña',
  name: 'Nombre',
  phone: 'Teléfono',
  passwordHint: (least) => `Al menos ${least} caracteres.`,
  signOut: 'Cerrar sesión',
  signIn: {
    message: 'Pedidos, menús y horarios para las Islas Turcas y Caicos.',
    action: 'Iniciar sesión',
    newHere:
      '¿Tu comercio es nuevo? Escribe tu correo y elige una contraseña para crear una cuenta.',
    wrong: 'El correo o la contraseña no son correctos.',
    createTitle: '¿Crear una cuenta de comercio?',
    createMessage: (email) =>
      `No hay una cuenta para ${email}. Revisa que esté bien escrito antes de crearla.`,
    create: 'Crear cuenta',
    endedTitle: 'Sesión cerrada: los pedidos no sonarán aquí',
    endedMessage: 'Inicia sesión de nuevo para oír los pedidos nuevos.',
    lockedOut: (tries) => `Se cerró tu sesión tras ${tries} intentos fallidos.`,
  },
  onboarding: {
    title: 'Registra tu tienda',
    addTitle: 'Agregar una tienda',
    editTitle: 'Edita tu solicitud',
    intro:
      'Un administrador revisa cada tienda antes de que pueda recibir pedidos.',
    details: 'Tu tienda',
    photos: 'Fotos',
    storeName: 'Nombre de la tienda',
    island: 'Isla',
    chooseIsland: 'Elige una isla.',
    address: 'Dirección',
    category: 'Categoría',
    categoryExample: 'Mariscos, panadería, abarrotes…',
    logo: 'Logo',
    documents: 'Documentos',
    documentsHint:
      'Por ejemplo, la licencia comercial. Solo tú y los administradores pueden verlos.',
    submit: 'Enviar a revisión',
    resubmit: 'Volver a enviar',
    sent: (store) => `${store} se envió a revisión`,
  },
  pending: {
    title: 'Aprobación pendiente',
    waitingTitle: 'Estamos revisando tu tienda',
    waitingMessage:
      'Tus pedidos se abrirán aquí en cuanto un administrador la apruebe.',
    rejectedTitle: 'Tu tienda no fue aprobada',
    rejectedMessage: 'Corrige lo que se indica abajo y envíala de nuevo.',
    reason: 'Motivo',
    edit: 'Editar y volver a enviar',
    goTo: (store) => `Ir a ${store}`,
  },
  profile: {
    details: 'Tus datos',
    notifications: 'Notificaciones',
    orders: 'Pedidos nuevos',
    ordersHint: 'Una notificación por cada pedido nuevo.',
    ordersAdminHint:
      'Los dispositivos de administradores nunca suenan por pedidos nuevos.',
    chat: 'Mensajes de chat',
    chatHint: 'Una notificación por cada mensaje nuevo.',
    security: 'Cuenta',
    changePassword: 'Cambiar contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    changeWarning: 'Se cerrará la sesión en tus otros dispositivos.',
    passwordChanged: 'Contraseña cambiada',
    signOutTitle: '¿Cerrar sesión en este dispositivo?',
    signOutVendor:
      'Los pedidos dejarán de sonar aquí y se perderán los mensajes sin enviar.',
    signOutAdmin: 'Se perderán los mensajes sin enviar.',
    addAdmin: 'Agregar administrador',
    adminAdded: (email) => `${email} ya es administrador`,
  },
  audit: {
    title: 'Registro de auditoría',
    empty: 'Aún no hay registros',
    emptyMessage: 'Aquí aparece cada cambio que hace un administrador.',
    actions: {},
  },
  gate: {
    title: 'Confirma que eres tú',
    device:
      'Usa tu rostro, tu huella o el código del dispositivo para abrir la administración.',
    password:
      'Aquí no se puede usar rostro, huella ni código. Escribe tu contraseña.',
    unlock: 'Desbloquear',
    failed: (left) =>
      left === 1
        ? 'No funcionó. Un fallo más cerrará tu sesión.'
        : `No funcionó. ${left} fallos más cerrarán tu sesión.`,
  },
};
