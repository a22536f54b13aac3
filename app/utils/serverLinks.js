/** The server's address from what people type or paste: a bare host, or any link into the web app. */
export function toServerUrl(text) {
  const [, scheme = 'https://', host] =
    text.trim().match(/^(https?:\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)(?:[/?#]\S*)?$/i) ?? [];
  return host && (scheme + host).toLowerCase();
}

/** The `server` of an invite link and the `params` of its screen, even if a whole message was pasted around it. */
export function readInviteLink(text) {
  const [, origin, query] = text.match(/(https?:\/\/[^\s/]+)\/app\/activate\?(\S*\w)/i) ?? [];
  const server = origin && toServerUrl(origin);
  if (!server) return null;
  const search = new URLSearchParams(query);
  const [companyCode, email, code] = ['companyCode', 'email', 'code'].map((name) => search.get(name) ?? '');
  return code ? { server, params: { companyCode, email, code } } : null;
}
