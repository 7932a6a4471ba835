<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test age check</title>
  <style>
    :root {
      color-scheme: light dark;
    }
    body {
      display: grid;
      place-content: center;
      justify-items: center;
      min-height: 100vh;
      margin: 0 32px;
      font: 16px/1.5 system-ui;
      text-align: center;
    }
    progress {
      width: 180px;
      accent-color: #0b6fb8;
    }
  </style>
  <main>
    <h1>Test age check</h1>
    <p>This page stands in for the provider. It finishes in a few seconds.</p>
    <progress aria-label="Checking"></progress>
  </main>
</html>
