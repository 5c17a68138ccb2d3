export function AlbumTab() {
  return null;
}
