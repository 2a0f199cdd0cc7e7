export function ReservationsScreen(): null {
  return null;
}
