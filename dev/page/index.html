<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Linkloupe preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 40px;
        margin: 0;
        padding: 20px;
        font:
          14px/1.45 system-ui,
          sans-serif;
        color: #151d1d;
        background: #e9eeee;
      }
      iframe {
        width: 390px;
        height: 844px;
        border: 10px solid #151d1d;
        border-radius: 32px;
        background: #f5f7f7;
      }
      form {
        flex: 0 1 480px;
        min-width: 0;
      }
      h1 {
        margin: 0;
        font-size: 22px;
      }
      h2 {
        margin: 18px 0 6px;
        font-size: 15px;
      }
      p {
        margin: 0 0 6px;
        color: #4a5858;
      }
      .row {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin-top: 6px;
      }
      label {
        margin-right: 8px;
      }
      button {
        padding: 5px 10px;
        border: 1px solid #748382;
        border-radius: 8px;
        font: inherit;
        background: white;
        cursor: pointer;
      }
      textarea {
        box-sizing: border-box;
        width: 100%;
        padding: 8px;
        border-radius: 8px;
      }
      dl {
        display: grid;
        grid-template-columns: auto 1fr;
        gap: 2px 12px;
        margin: 0;
      }
      dt {
        font-family: monospace;
        user-select: all;
      }
      dd {
        margin: 0;
      }
      #log {
        display: flex;
        flex-direction: column-reverse;
        gap: 6px;
        margin: 0;
        padding: 0;
        list-style: none;
        font: 12px monospace;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      /* In a phone-sized window the app fills the screen, with the controls below it. */
      @media (max-width: 480px) {
        body {
          padding: 0;
        }
        iframe {
          width: 100%;
          height: 100vh;
          border: 0;
          border-radius: 0;
        }
        form {
          padding: 16px;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/app" title="Linkloupe"></iframe>
    <form onsubmit="return false;">
      <h1>Linkloupe preview</h1>
      <p>The phone's screens and logic, with stand-ins for the device.</p>

      <h2>Sample links</h2>
      <p>Each one fills the app's field and works with no internet.</p>
      <div id="samples" class="row"></div>

      <h2>Send text to the app</h2>
      <textarea name="text" rows="2" aria-label="Text to send">https://short.example/sale</textarea>
      <div class="row">
        <button name="share">Share to Linkloupe</button>
        <button name="deepLink">Open as deep link</button>
        <button name="camera">Show QR to camera</button>
        <button name="picture">Put QR in picture</button>
      </div>

      <h2>Device</h2>
      <div class="row">
        <label><input type="checkbox" name="dark" /> Dark mode</label>
        <label><input type="checkbox" name="offline" /> Airplane mode</label>
        <label><input type="checkbox" name="background" /> App in background</label>
        <label><input type="checkbox" name="cameraDenied" /> Refuse camera</label>
      </div>
      <div class="row">
        <button name="restart">Restart app</button>
        <button name="history">Add history items</button>
        <input type="number" name="historySize" value="1000" min="1" aria-label="History items" />
      </div>

      <h2>VirusTotal test keys</h2>
      <dl id="keys"></dl>

      <h2>Sent out of the app</h2>
      <ol id="log"></ol>
    </form>
  </body>
</html>
