export const HELP_REGIONS = ['KR', 'US', 'CA', 'GB', 'AU', 'elsewhere'] as const;
export type HelpRegion = (typeof HELP_REGIONS)[number];

export type Channel = 'call' | 'text' | 'web';

export interface HelpLine {
  key: HelpLineKey;
  /** A number or a host, written as its operator writes it. */
  address: string;
  channels: Channel[];
}

export type HelpLineKey =
  | 'koreaSuicidePrevention'
  | 'koreaMentalHealth'
  | 'usLifeline'
  | 'canadaHelpline'
  | 'samaritans'
  | 'shout'
  | 'australiaLifeline'
  | 'directory';

/** Recheck every number with its operator before a release: see docs/premium.md. */
export const HELP: Record<HelpRegion, { lines: HelpLine[]; emergency: string[] }> = {
  KR: {
    lines: [
      { key: 'koreaSuicidePrevention', address: '109', channels: ['call'] },
      { key: 'koreaMentalHealth', address: '1577-0199', channels: ['call'] },
    ],
    emergency: ['119', '112'],
  },
  US: {
    lines: [{ key: 'usLifeline', address: '988', channels: ['call', 'text'] }],
    emergency: ['911'],
  },
  CA: {
    lines: [{ key: 'canadaHelpline', address: '988', channels: ['call', 'text'] }],
    emergency: ['911'],
  },
  GB: {
    lines: [
      { key: 'samaritans', address: '116 123', channels: ['call'] },
      { key: 'shout', address: '85258', channels: ['text'] },
    ],
    emergency: ['999'],
  },
  AU: {
    lines: [{ key: 'australiaLifeline', address: '13 11 14', channels: ['call'] }],
    emergency: ['000'],
  },
  // Another country's number would not connect, so anywhere else gets a directory.
  elsewhere: {
    lines: [{ key: 'directory', address: 'findahelpline.com', channels: ['web'] }],
    emergency: [],
  },
};

export function helpRegionOf(phoneRegion: string): HelpRegion {
  return HELP_REGIONS.find((region) => region === phoneRegion) ?? 'elsewhere';
}

export function urlOf(channel: Channel, address: string): string {
  if (channel === 'web') return `https://${address}`;
  return `${channel === 'call' ? 'tel' : 'sms'}:${address.replace(/\D/g, '')}`;
}
