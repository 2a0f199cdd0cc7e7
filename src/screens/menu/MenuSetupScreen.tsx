export function MenuSetupScreen(): null {
  return null;
}
