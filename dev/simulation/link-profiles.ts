export interface LinkProfile {
  intervalMs: number;
  packetsPerEvent: number;
  mtu: number;
}

export const LINK_PROFILES = {
  iPhone: { intervalMs: 30, packetsPerEvent: 4, mtu: 185 },
  Android: { intervalMs: 15, packetsPerEvent: 5, mtu: 247 },
  weak: { intervalMs: 15, packetsPerEvent: 4, mtu: 23 },
  slow: { intervalMs: 45, packetsPerEvent: 4, mtu: 23 },
} as const satisfies Record<string, LinkProfile>;

export type ProfileName = keyof typeof LINK_PROFILES;
export const PROFILE_NAMES = Object.keys(LINK_PROFILES) as ProfileName[];
