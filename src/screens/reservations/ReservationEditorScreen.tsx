export function ReservationEditorScreen(): null {
  return null;
}
