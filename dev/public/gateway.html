<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>Simulated gateway</title>
    <style>
      body { font: 16px/1.4 system-ui, sans-serif; margin: 0 auto; max-width: 32rem; padding: 1.25rem; background: #fff; }
      h1 { font-size: 1.4rem; margin: 0; }
      label { display: block; margin: 1rem 0; font-weight: 600; }
      input, select, button { box-sizing: border-box; display: block; width: 100%; min-height: 3rem; margin-top: 0.25rem; padding: 0 0.75rem; font: inherit; }
    </style>
  </head>
  <body>
    <h1>Simulated gateway</h1>
    <p>A real gateway serves a page of its own here.</p>
    <form onsubmit="this.result.value = 'Applied.'; return false;">
      <label>Wi-Fi name <input value="Gateway" /></label>
      <label>CAN bus speed <select><option>250 kbit/s</option><option>500 kbit/s</option></select></label>
      <button type="submit">Apply</button>
      <p><output name="result"></output></p>
    </form>
  </body>
</html>
