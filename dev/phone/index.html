<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Counterfoil phone preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside>
      <h1>Phone preview</h1>
      <label><input id="offline-switch" type="checkbox" /> Airplane mode</label>
      <p>Reload the page to restart the app.</p>
      <p>
        The camera, printer and share sheet are stand-ins. To scan, type a code
        into the camera view. To see a receipt, pick the printer in Settings.
      </p>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
