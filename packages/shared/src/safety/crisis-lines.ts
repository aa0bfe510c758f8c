export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

// Numbers are strings because leading zeros and grouping are part of them.
const LINES_BY_REGION = {
  AT: { phoneNumber: '142', emergencyNumber: '144', isAlwaysOpen: true },
  AU: { phoneNumber: '13 11 14', emergencyNumber: '000', isAlwaysOpen: true },
  BR: { phoneNumber: '188', emergencyNumber: '192', isAlwaysOpen: true },
  CA: { phoneNumber: '988', emergencyNumber: '911', isAlwaysOpen: true },
  CH: { phoneNumber: '143', emergencyNumber: '144', isAlwaysOpen: true },
  DE: { phoneNumber: '0800 111 0 111', emergencyNumber: '112', isAlwaysOpen: true },
  ES: { phoneNumber: '024', emergencyNumber: '112', isAlwaysOpen: true },
  FR: { phoneNumber: '3114', emergencyNumber: '112', isAlwaysOpen: true },
  GB: { phoneNumber: '116 123', emergencyNumber: '999', isAlwaysOpen: true },
  IE: { phoneNumber: '116 123', emergencyNumber: '112', isAlwaysOpen: true },
  IN: { phoneNumber: '14416', emergencyNumber: '112', isAlwaysOpen: true },
  IT: { phoneNumber: '02 2327 2327', emergencyNumber: '112', isAlwaysOpen: false },
  JP: { phoneNumber: '0120-279-338', emergencyNumber: '119', isAlwaysOpen: true },
  MX: { phoneNumber: '800 911 2000', emergencyNumber: '911', isAlwaysOpen: true },
  NL: { phoneNumber: '113', emergencyNumber: '112', isAlwaysOpen: true },
  NZ: { phoneNumber: '1737', emergencyNumber: '111', isAlwaysOpen: true },
  PT: { phoneNumber: '1411', emergencyNumber: '112', isAlwaysOpen: true },
  US: { phoneNumber: '988', emergencyNumber: '911', isAlwaysOpen: true },
};

/** An ISO 3166-1 alpha-2 code for which Sotto knows a crisis line. */
export type CrisisRegionCode = keyof typeof LINES_BY_REGION;

export interface CrisisLine {
  regionCode: CrisisRegionCode;
  phoneNumber: string;
  emergencyNumber: string;
  isAlwaysOpen: boolean;
}

export const CRISIS_LINES = Object.fromEntries(
  Object.entries(LINES_BY_REGION).map(([regionCode, line]) => [
    regionCode,
    { regionCode, ...line },
  ]),
) as Record<CrisisRegionCode, CrisisLine>;

/** Returns null for a region with no known line, where `HELPLINE_DIRECTORY_URL` applies. */
export function findCrisisLine(regionCode: string | null): CrisisLine | null {
  const normalizedCode = regionCode?.toUpperCase();
  return Object.values(CRISIS_LINES).find((line) => line.regionCode === normalizedCode) ?? null;
}
