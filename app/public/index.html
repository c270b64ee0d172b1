<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Intray</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      html :focus-visible {
        outline: 2px solid light-dark(#0f766e, #4fd1c0);
        outline-offset: -2px;
      }
      html [data-ring='outside']:focus-visible {
        outline-offset: 2px;
      }
      html [data-ring='none']:focus-visible {
        outline: none;
      }
      html [data-gesture='own'] {
        touch-action: none;
        user-select: none;
      }
      /* A toast must never stand between a thumb and a button. */
      html [data-sonner-toaster] {
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
