<!doctype html>
<html lang="th">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="จองคิวร้านโปรดได้ทุกเวลา ไม่ต้องโทร" />
    <meta property="og:title" content="ตามนัด" />
    <meta property="og:description" content="จองคิวร้านโปรดได้ทุกเวลา ไม่ต้องโทร" />
    <title>ตามนัด</title>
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
        background: #f6f8fc;
      }
      /* Each screen applies the top and bottom insets itself. */
      #root {
        display: flex;
        padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 24px;
        background: #1b44b8;
        color: #fff;
        font: 16px/1.6 sans-serif;
      }
      #splash progress {
        accent-color: #ffc629;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <svg width="72" height="72" viewBox="0 0 72 72" aria-hidden="true">
        <rect width="72" height="72" rx="20" fill="#ffc629" />
        <path
          d="M21 23h30v29H21zM21 31h30M28 19v7M44 19v7M30 41l4 4 8-8"
          fill="none"
          stroke="#0f2766"
          stroke-width="3.5"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
      <progress aria-label="กำลังเปิดแอป"></progress>
      <noscript>กรุณาเปิดใช้ JavaScript เพื่อใช้งานตามนัด</noscript>
    </div>
  </body>
</html>
