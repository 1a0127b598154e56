<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B4A2B" />
    <meta
      name="description"
      content="Finish your football sticker album: track it, scan it, and swap with collectors nearby."
    />
    <title>Sticker Trade</title>
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      /* The splash, which the first screen covers. */
      #root {
        display: flex;
        background: #0b4a2b url('/icons/mark.png') center / 112px no-repeat;
      }
      /* Two quick taps on a sticker are two taps, not a zoom. */
      * {
        touch-action: manipulation;
      }
      @media (hover: hover) {
        :is(button, a, [role='tab'], [role='radio'], [role='checkbox'], [role='switch']):not(
            [aria-disabled='true']
          ):hover {
          background-image: linear-gradient(#7f7f7f1f, #7f7f7f1f);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Sticker Trade needs JavaScript. Sticker Trade necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
