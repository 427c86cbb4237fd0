type AdminMenuProps = { storeId: string };

export function AdminMenu(_props: AdminMenuProps) {
  return null;
}
