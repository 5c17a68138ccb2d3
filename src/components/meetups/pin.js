/** Returns the `{lat, lng}` of `meetup`, or null when no pin was placed. */
export function getPin({ lat, lng }) {
  return lat === null ? null : { lat, lng };
}
