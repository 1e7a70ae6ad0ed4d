import type { Hardware } from './hardware';

/**
 * Makes the page's requests to `serverUrl` depend on the simulated network, below the app's HTTP
 * client: they fail while it is off, and a change of network or a kill cuts those in flight.
 */
export function simulateNetwork({ controls, status }: Hardware, serverUrl: string): void {
  const fetchDirectly = window.fetch.bind(window);
  let connection = new AbortController();
  const cutConnection = () => {
    connection.abort(new TypeError('Failed to fetch: the simulated network changed'));
    connection = new AbortController();
  };
  controls.createMonitor('network').subscribe(cutConnection);
  status.createMonitor('isKilled').subscribe(cutConnection);

  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    if (!request.url.startsWith(serverUrl)) return fetchDirectly(request);

    const { network, blockDelayMs } = controls.getState();
    if (network === 'none' || status.getState().isKilled) {
      throw new TypeError('Failed to fetch: the simulated network is off');
    }
    const signal = AbortSignal.any([request.signal, connection.signal]);
    if (request.url.includes('/blocks/') && blockDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, blockDelayMs));
    }
    return fetchDirectly(request, { signal });
  };
}
