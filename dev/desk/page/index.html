<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Peela Partner desk</title>
  <style>
    :root {
      color-scheme: dark;
      font:
        15px/1.5 system-ui,
        sans-serif;
      background: #080810;
      color: #f3f4f6;
    }
    #desk {
      display: flex;
      flex-wrap: wrap;
      gap: 24px;
      max-width: 1200px;
      margin: auto;
      padding: 8px;
    }
    main {
      flex: 3 1 520px;
    }
    aside {
      flex: 1 1 260px;
    }
    article {
      margin: 12px 0;
      padding: 12px 16px;
      border: 1px solid #33204f;
      border-radius: 12px;
      background: #0f0f1e;
    }
    h3,
    p {
      margin: 4px 0;
    }
    nav,
    form,
    .row {
      display: flex;
      flex-wrap: wrap;
      gap: 8px;
      align-items: end;
      margin: 8px 0;
    }
    .row {
      align-items: start;
      gap: 16px;
    }
    label {
      display: grid;
      font-size: 13px;
      color: #9ca3af;
    }
    input,
    select,
    button {
      padding: 8px 10px;
      border: 1px solid #6f5a94;
      border-radius: 8px;
      background: #13132a;
      font: inherit;
      font-size: 15px;
    }
    button {
      color: #e09af7;
      cursor: pointer;
    }
    button[aria-pressed="true"] {
      background: #e09af7;
      color: #2d0015;
    }
    img {
      height: 200px;
      border-radius: 6px;
    }
    a {
      color: #e09af7;
    }
    [role="alert"] {
      color: #f87171;
    }
  </style>
  <div id="desk"></div>
  <script src="/main.js"></script>
</html>
