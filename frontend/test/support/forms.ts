import { fireEvent, screen } from '@testing-library/react-native';
import { advance } from '.';

/** Types in the last such field, which is a sheet's when one is open. */
export const fill = (label: string, typed: string) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, typed);

/** Presses the last such control, which is a dialog's when one is open. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advance();
}
