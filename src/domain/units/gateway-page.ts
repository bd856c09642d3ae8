export const PAGE_LIMIT_MS = 10_000;

export interface GatewayPage {
  url: string;
  /** Whether an address lies on exactly the gateway's origin. */
  allows(url: string): boolean;
}

function webAddress(text: string): URL | null {
  try {
    const url = new URL(text);
    return url.protocol === "http:" || url.protocol === "https:" ? url : null;
  } catch {
    return null;
  }
}

/** Null unless the gateway reported an http or https address. */
export function gatewayPageOf(reported: string | null | undefined): GatewayPage | null {
  const home = webAddress(reported ?? "");
  return home && { url: home.href, allows: (url) => webAddress(url)?.origin === home.origin };
}
