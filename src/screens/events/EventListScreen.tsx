export function EventListScreen(): null {
  return null;
}
