import { setTimeout as pause } from 'node:timers/promises';

const RETRY_MS = 250;

/** Gives the body of the first successful reply. */
export async function untilAnswers(url: string, signal: AbortSignal): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await pause(RETRY_MS, undefined, { signal });
  }
}

/** The bundler builds on the first request, which would otherwise leave the user a blank page. */
export async function untilBundled(appUrl: string, signal: AbortSignal): Promise<void> {
  const page = await untilAnswers(appUrl, signal);
  for (const [, source = ''] of page.matchAll(/<script src="(\/[^"]+)"/g)) {
    const response = await fetch(appUrl + source, { signal });
    const body = await response.text();
    if (!response.ok) throw new Error(`The app could not be bundled: ${body.slice(0, 2_000)}`);
  }
}
