const US_TIME_ZONES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
};

/** Lists the US time zones, and `extraZones` where they are not among them. */
export function getTimeZoneOptions(...extraZones: string[]) {
  const zones = new Set([...Object.keys(US_TIME_ZONES), ...extraZones]);
  return [...zones].map(zone => ({
    value: zone,
    label: US_TIME_ZONES[zone] ?? zone,
  }));
}
