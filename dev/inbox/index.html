<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Counterfoil inbox</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        background: #0f172a;
        color: #f1f5f9;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      article {
        margin: 1rem 0;
        padding: 1rem 1.25rem;
        border: 1px solid #1e3a8a;
        border-radius: 20px;
        background: #1e293b;
      }
      h1,
      h2,
      p {
        margin: 0.25rem 0;
      }
      article p {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      small,
      header p {
        color: #94a3b8;
      }
      main:empty::after {
        content: 'Nothing yet. Ask for a sign-in code, or send a bill by SMS.';
        display: block;
        margin-top: 2rem;
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Inbox</h1>
      <p>
        Mail and SMS from the development server. Nothing leaves this computer.
      </p>
    </header>
    <main></main>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      let shownJson = '';

      function createElement(tagName, ...children) {
        const element = document.createElement(tagName);
        element.append(...children);
        return element;
      }

      function renderMessage({channel, to, subject, text, receivedAt}) {
        const time = new Date(receivedAt).toLocaleTimeString();
        return createElement(
          'article',
          createElement('small', `${channel} to ${to} at ${time}`),
          createElement('h2', subject),
          createElement('p', text),
        );
      }

      async function showMessages() {
        const json = await (await fetch('/messages')).text();
        // Rendering again would drop the text selection.
        if (json !== shownJson) {
          shownJson = json;
          document
            .querySelector('main')
            .replaceChildren(...JSON.parse(json).map(renderMessage));
        }
      }

      setInterval(showMessages, POLL_INTERVAL_MS);
      await showMessages();
    </script>
  </body>
</html>
