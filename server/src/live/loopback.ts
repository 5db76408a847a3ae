/** Traffic to these hosts never leaves the machine, so it alone may go unencrypted. */
export function isLoopback(host: string): boolean {
  return /^(localhost|loopback|127(\.\d+){3}(\/\d+)?|\[?::1\]?)$/.test(host);
}
