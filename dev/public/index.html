<!doctype html>
<html lang="zh-Hans">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>习字帖 · Handwriting Practice</title>
    <style>
      /* NativeWind reads this variable at start-up, before its own style sheet is present. */
      :root { --css-interop-darkMode: media; color-scheme: light dark; }
      html, body { height: 100%; }
      body { overflow: hidden; background: #ddd5c6; }
      #root { display: flex; height: 100%; margin: 0 auto; overflow: hidden; }
      /* A field draws its own focus state, as it does on a phone. */
      input, textarea { outline: none; }
      /* A desktop window shows the app in a phone-width column. */
      @media (min-width: 900px) and (pointer: fine) { #root { max-width: 390px; } }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script defer src="/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.routerRoot=src/app"></script>
    <!-- The body element is left unclosed: Expo inserts the production entry before its end tag. -->
</html>
