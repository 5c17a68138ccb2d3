async function downloadPhoto({ url, fileName }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await (await fetch(url)).blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for both the photo library and the share sheet. */
export const photoExporter = { savePhoto: downloadPhoto, sharePhoto: downloadPhoto };
