/** Deletes `uri` through the `localFiles` adapter. A failure leaves it in the cache directory. */
export function deleteLocalFile(localFiles, uri) {
  localFiles.deleteFile(uri).catch((error) => console.warn(`Cannot delete ${uri}`, error));
}
