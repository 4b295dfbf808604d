/** Jest's global set-up. Tests run in a zone with daylight saving, whatever the machine's own zone is. */
export default function setTimeZone() {
  process.env.TZ = 'Europe/London';
}
