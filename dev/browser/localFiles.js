/** A recording is an object URL here, which a reload invalidates. */
export const localFiles = {
  hasFile: (uri) =>
    fetch(uri).then(
      () => true,
      () => false,
    ),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};
