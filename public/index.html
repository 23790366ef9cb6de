<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="mobile-web-app-capable" content="yes" />
        <meta name="apple-mobile-web-app-status-bar-style" content="black" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* A wall board that reloads at night must not flash white. */
            html[data-wall],
            html[data-wall] body {
                background: #000 !important;
            }
        </style>
        <script>
            document.documentElement.toggleAttribute('data-wall', location.pathname === '/wall');
        </script>
    </head>
    <body>
        <noscript>Bus Board needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
