/** Whatever an agency sends, a browser must neither keep it nor show it as a page of the app's origin. */
export const FEED_HEADERS = {
    'Content-Type': 'application/octet-stream',
    'Content-Disposition': 'attachment',
    'Content-Security-Policy': "sandbox; default-src 'none'",
    'Cache-Control': 'no-store',
};

export function replyText(response, status, text, headers) {
    response.writeHead(status, {
        'Content-Type': 'text/plain; charset=utf-8',
        'Cache-Control': 'no-store',
        ...headers,
    });
    response.end(`${text}\n`);
}
