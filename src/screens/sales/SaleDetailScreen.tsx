export function SaleDetailScreen(): null {
  return null;
}
