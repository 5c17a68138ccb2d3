// A single photo keeps its shape, cropped only when it is very tall or very wide.
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

/** Each group is a line of tiles across `direction`; a large tile needs more than a thumbnail. */
const LAYOUTS_BY_COUNT = {
  1: { groups: [{ indexes: [0], isLarge: true }] },
  2: { aspectRatio: 1.5, groups: [{ indexes: [0, 1], isLarge: true }] },
  3: {
    aspectRatio: 1.5,
    direction: 'row',
    groups: [{ indexes: [0], flex: 2, isLarge: true }, { indexes: [1, 2] }],
  },
  4: { aspectRatio: 1.2, groups: [{ indexes: [0, 1] }, { indexes: [2, 3] }] },
  5: { aspectRatio: 1.2, groups: [{ indexes: [0, 1], flex: 1.5 }, { indexes: [2, 3, 4] }] },
};

/** Returns `{aspectRatio, direction, groups}` for one to five `photos`. */
export function getPhotoLayout(photos) {
  const { width, height } = photos[0];
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return { aspectRatio, direction: 'column', ...LAYOUTS_BY_COUNT[photos.length] };
}
