export function HandOverScreen(): null {
  return null;
}
