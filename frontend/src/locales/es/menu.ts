import type { menu as english } from '../en/menu';

export const menu: typeof english = {
  title: 'Menú',
  search: 'Buscar en el menú',
  allItems: 'Todos',
  soldOutFilter: 'Agotados',
  addItem: 'Agregar producto',
  emptyTitle: 'Agrega tu primer producto',
  emptyBody: 'Los clientes pueden pedir un producto en cuanto lo guardas.',
  noMatchTitle: 'Ningún producto coincide',
  noMatchBody: 'Prueba con otra palabra o muestra todos los productos.',
  nothingSoldOut: 'No hay nada agotado',
  itemCount: (count) =>
    count === 0
      ? 'Sin productos'
      : count === 1
        ? '1 producto'
        : `${count} productos`,
  itemAvailable: (name) => `${name} disponible`,
  hidden: 'Oculto por un administrador',
  lockedSuspended:
    'Esta tienda está suspendida y su menú no se puede cambiar. Contacta a soporte para saber más.',
  soldOut: {
    badge: 'Agotado',
    badgeUntil: (when) => `Agotado hasta ${when}`,
    title: (name) => `Agotado: ${name}`,
    question: 'Los clientes no podrán pedirlo hasta que vuelva.',
    categoryQuestion:
      'Los clientes no podrán pedir nada de esta categoría hasta que vuelva.',
    hour: 'Por una hora',
    end_of_service: 'Por el resto del día',
    turned_on: 'Hasta que lo reactive',
    returns: (when) => `Hasta ${when}`,
    returnsByItself: 'Vuelve solo',
    staysOff: 'No vuelve solo',
    change: (name) => `Cambiar cuándo vuelve ${name}`,
    category: 'Agotar',
    categoryLabel: (name) => `Agotar todo en ${name}`,
    restore: 'Reactivar',
    restoreLabel: (name) => `Reactivar: ${name}`,
  },
  categories: {
    title: 'Categorías',
    name: 'Nombre de la categoría',
    newName: 'Nueva categoría',
    general: 'General',
    add: 'Agregar categoría',
    rename: (name) => `Renombrar ${name}`,
    moveUp: (name) => `Subir ${name}`,
    moveDown: (name) => `Bajar ${name}`,
    remove: (name) => `Quitar ${name}`,
    help: 'Los clientes ven las categorías en este orden. Puedes quitar las que estén vacías.',
  },
  editor: {
    newTitle: 'Nuevo producto',
    editTitle: 'Editar producto',
    name: 'Nombre',
    description: 'Descripción',
    price: 'Precio (USD)',
    category: 'Categoría',
    chooseCategory: 'Elige una categoría.',
    newCategoryHelp: (fallback) =>
      `Por ejemplo, Entradas o Bebidas. Si la dejas vacía, será “${fallback}”.`,
    photo: 'Foto',
    available: 'Disponible',
    availableHelp:
      'Desactívalo para marcarlo como agotado hasta que lo reactives.',
    hiddenHelp:
      'Un administrador ocultó este producto y los clientes no lo ven. Contacta a soporte para saber por qué.',
    deleteTitle: (name) => `¿Eliminar ${name}?`,
    deleteBody: 'Sale del menú y se conserva en los pedidos anteriores.',
    deleteConfirm: 'Eliminar producto',
    keep: 'Conservar producto',
    goneTitle: 'Este producto ya no está en el menú',
    backToMenu: 'Volver al menú',
  },
  admin: {
    empty: 'Esta tienda aún no tiene productos.',
    hide: 'Ocultar producto',
    unhide: 'Mostrar',
    hideLabel: (name) => `Ocultar producto: ${name}`,
    unhideLabel: (name) => `Mostrar ${name}`,
  },
};
