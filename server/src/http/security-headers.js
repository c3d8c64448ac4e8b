import helmet from 'helmet';

/** For pages and files. Without upgrade-insecure-requests, which would break plain HTTP at home. */
const setPageHeaders = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

export const securePage = (request, reply, done) => setPageHeaders(request.raw, reply.raw, done);

// JSON runs and loads nothing, and each change is a reply to every member, so this list is short.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function secureApiReply(_request, reply, done) {
  reply.headers(API_HEADERS);
  done();
}
