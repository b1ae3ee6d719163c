/** Lists, for every tab, each crash, breach of the content security policy and call to another host. */
export async function watchForFaults(context, origin) {
  const faults = [];
  context.on('weberror', (crash) => faults.push(`Crash: ${crash.error().message}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`Request to ${url}`);
  });
  await context.exposeFunction('reportViolation', (text) => faults.push(`Blocked by ${text}`));
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      window.reportViolation(`${effectiveDirective}: ${blockedURI}`),
    );
  });
  return faults;
}
