<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Readyleaf</title>
    <link rel="icon" href="/src/assets/icons/leaf.svg" />
    <link rel="stylesheet" href="/dev/fonts.css" />
    <link rel="stylesheet" href="/dev/panel/panel.css" />
  </head>
  <body>
    <main id="root"></main>
    <details id="panel">
      <summary aria-label="Dev panel"></summary>
      <form>
        <h2>Dev panel</h2>
        <fieldset id="frames">
          <legend>Frame</legend>
          <label><input type="radio" name="frame" value="phone" /> Phone</label>
          <label
            ><input type="radio" name="frame" value="tablet" /> Tablet</label
          >
          <label
            ><input type="radio" name="frame" value="upright" /> Upright
            tablet</label
          >
        </fieldset>
        <fieldset>
          <legend>Device</legend>
          <label
            ><input type="checkbox" name="cameraDenied" /> Deny the
            camera</label
          >
          <label
            ><input type="checkbox" name="photosDenied" /> Deny photos</label
          >
          <label
            ><input type="checkbox" name="storageFull" /> Fill the
            storage</label
          >
        </fieldset>
        <button type="button" name="samples">Add sample forms</button>
        <button type="button" name="wipe">Reset</button>
        <p>Drop files on this window to share them into the app.</p>
      </form>
    </details>
    <dialog id="elsewhere">
      <h2>Readyleaf is open in another tab</h2>
      <p>
        Its database can be used by one tab at a time. Close the other tab, and
        this one will start.
      </p>
    </dialog>
    <dialog id="camera" aria-label="Camera">
      <video autoplay muted playsinline></video>
      <form method="dialog">
        <button value="">Cancel</button>
        <button type="button" name="capture">Capture</button>
        <button name="keep" value="keep">Use pages</button>
        <output name="count"></output>
      </form>
    </dialog>
    <script type="module" src="/dev/main.js"></script>
  </body>
</html>
