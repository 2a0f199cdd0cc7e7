export function AddFromPhotosScreen(): null {
  return null;
}
