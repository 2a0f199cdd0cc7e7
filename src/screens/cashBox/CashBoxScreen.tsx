export function CashBoxScreen(): null {
  return null;
}
